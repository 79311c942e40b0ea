export { SignatureCapture as default } from '../../../signatures/SignatureCapture';
