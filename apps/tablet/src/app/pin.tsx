export { ChangePin as default } from '../lock/PinSetup';
