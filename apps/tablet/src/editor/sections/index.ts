import type { SectionId } from '@ems/chart';
import type { ComponentType } from 'react';
import { Signatures } from '../../signatures/Signatures';
import { Interventions, Medications } from '../../treatments/sections';
import { Vitals } from '../../vitals/Vitals';
import { Dispatch } from './Dispatch';
import { History } from './History';
import { Assessment, Complaint, Disposition, Patient } from './short-sections';

export const sections: Record<SectionId, ComponentType> = {
  dispatch: Dispatch,
  patient: Patient,
  complaint: Complaint,
  history: History,
  vitals: Vitals,
  assessment: Assessment,
  interventions: Interventions,
  medications: Medications,
  disposition: Disposition,
  signatures: Signatures,
};
