export { MedicationEntry as default } from '../../../treatments/MedicationEntry';
