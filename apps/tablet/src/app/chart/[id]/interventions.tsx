export { InterventionEntry as default } from '../../../treatments/InterventionEntry';
