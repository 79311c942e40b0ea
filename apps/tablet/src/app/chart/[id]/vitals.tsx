export { VitalsEntry as default } from '../../../vitals/VitalsEntry';
