export { PasswordAgain as default } from '../sign-in/SignIn';
