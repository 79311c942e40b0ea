import type { DispositionMeaning } from '@ems/chart';
import type { StarterItem } from './starter-item';

function disposition(code: string, label: string, meaning: DispositionMeaning): StarterItem {
  return { listName: 'disposition', code, label, meaning, synonyms: [], uses: [] };
}

// prettier-ignore
export const dispositions = [
  disposition('TRANSPORTED', 'Transported', { patientContact: true, care: true, transport: true }),
  disposition('TREATED_REFUSED_TRANSPORT', 'Treated, refused transport', { patientContact: true, care: true, transport: false }),
  disposition('REFUSED_ALL_CARE', 'Refused all care', { patientContact: true, care: false, transport: false }),
  disposition('CARE_TRANSFERRED', 'Care handed to another unit', { patientContact: true, care: true, transport: false }),
  // Counts as care because it is also the outcome of a resuscitation that was stopped.
  disposition('DEAD_ON_SCENE', 'Dead on scene', { patientContact: true, care: true, transport: false }),
  disposition('NO_PATIENT_CONTACT', 'No patient contact', { patientContact: false, care: false, transport: false }),
];
