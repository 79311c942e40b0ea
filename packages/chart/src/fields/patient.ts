import { choice, date, flag, number, picks, place, text } from './kinds';

export const patient = place(
  { section: 'patient', group: 'patient' },
  {
    firstName: text({ label: 'First name', maxLength: 50, nemsis: 'ePatient.03' }),
    lastName: text({ label: 'Last name', maxLength: 60, nemsis: 'ePatient.02' }),
    dob: date({ label: 'Date of birth', orElse: 'ageYears', nemsis: 'ePatient.17' }),
    ageYears: number({
      label: 'Estimated age',
      unit: 'years',
      accepted: { min: 0, max: 130 },
      plausible: { min: 0, max: 110 },
      orElse: 'dob',
      nemsis: 'ePatient.15',
    }),
    sex: choice({
      label: 'Sex',
      choices: [
        { value: 'F', label: 'Female' },
        { value: 'M', label: 'Male' },
        { value: 'X', label: 'X' },
        { value: 'Unknown', label: 'Unknown' },
      ],
      nemsis: 'ePatient.25',
    }),
    weightKg: number({
      label: 'Weight',
      unit: 'kg',
      decimals: 2,
      accepted: { min: 0.3, max: 350 },
      plausible: { min: 1, max: 250 },
      absences: ['unable', 'refused'],
      qualifiers: ['estimated'],
      nemsis: 'eExam.01',
    }),
  },
);

export const history = place(
  { section: 'history', group: 'history' },
  {
    conditions: picks({
      label: 'Conditions',
      source: 'condition',
      absences: ['none', 'unknown'],
      orElse: 'otherHistory',
      nemsis: 'eHistory.08',
    }),
    otherHistory: text({ label: 'Other history', maxLength: 2_000, multiline: true }),
    allergies: picks({
      label: 'Drug allergies',
      source: 'allergy',
      use: 'drug',
      absences: ['unknown'],
      orElse: 'nkda',
      nemsis: 'eHistory.06',
    }),
    nkda: flag({ label: 'No known drug allergies', orElse: 'allergies' }),
    otherAllergies: picks({
      label: 'Food and other allergies',
      source: 'allergy',
      use: 'other',
      nemsis: 'eHistory.07',
    }),
    unlistedAllergies: text({ label: 'Allergies not in the lists', maxLength: 255 }),
    homeMeds: picks({
      label: 'Home medications',
      source: 'medication',
      use: 'home',
      absences: ['none', 'unknown'],
      orElse: 'otherHomeMeds',
      nemsis: 'eHistory.12',
    }),
    otherHomeMeds: text({ label: 'Other home medications', maxLength: 2_000, multiline: true }),
  },
);
