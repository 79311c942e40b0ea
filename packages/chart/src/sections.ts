export const sectionLabels = {
  dispatch: 'Dispatch/Times',
  patient: 'Patient',
  complaint: 'Chief Complaint & Narrative',
  history: 'Past Medical History',
  vitals: 'Vitals',
  assessment: 'Assessment',
  interventions: 'Interventions',
  medications: 'Medications Given',
  disposition: 'Disposition',
  signatures: 'Signatures',
} as const;

export type SectionId = keyof typeof sectionLabels;

export const sectionIds = Object.keys(sectionLabels) as SectionId[];
