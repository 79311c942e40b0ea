export { ChangeShift as default } from '../shift/ShiftSetup';
