import { choice, flag, instant, number, pick, place, text } from './kinds';

export const interventions = place(
  { section: 'interventions', group: 'interventions' },
  {
    performedAt: instant({ label: 'Time', required: true, nemsis: 'eProcedures.01' }),
    code: pick({
      label: 'Intervention',
      source: 'intervention',
      required: true,
      nemsis: 'eProcedures.03',
    }),
    success: flag({ label: 'Successful', required: true, nemsis: 'eProcedures.06' }),
    performerId: pick({
      label: 'Performed by',
      source: 'crew',
      required: true,
      nemsis: 'eProcedures.09',
    }),
    notes: text({ label: 'Notes', maxLength: 1_000 }),
  },
);

export const medications = place(
  { section: 'medications', group: 'medications' },
  {
    givenAt: instant({ label: 'Time', required: true, nemsis: 'eMedications.01' }),
    code: pick({
      label: 'Medication',
      source: 'medication',
      use: 'given',
      required: true,
      nemsis: 'eMedications.03',
    }),
    dose: number({
      label: 'Dose',
      decimals: 3,
      accepted: { min: 0.001, max: 99_999 },
      required: true,
      nemsis: 'eMedications.05',
    }),
    unit: choice({
      label: 'Unit',
      required: true,
      choices: [
        { value: 'mg', label: 'mg' },
        { value: 'mcg', label: 'mcg' },
        { value: 'mL', label: 'mL' },
        { value: 'g', label: 'g' },
        { value: 'units', label: 'units' },
        { value: 'LPM', label: 'L/min' },
      ],
      nemsis: 'eMedications.06',
    }),
    // "IN" is misread as "IV" and "SQ" as "SL", so those routes are spelled out.
    route: choice({
      label: 'Route',
      required: true,
      choices: [
        { value: 'IV', label: 'IV' },
        { value: 'IM', label: 'IM' },
        { value: 'PO', label: 'PO' },
        { value: 'SL', label: 'SL' },
        { value: 'IN', label: 'intranasal' },
        { value: 'IO', label: 'IO' },
        { value: 'Neb', label: 'nebulized' },
        { value: 'SQ', label: 'subcut' },
        { value: 'NC', label: 'nasal cannula' },
        { value: 'NRB', label: 'non-rebreather' },
        { value: 'BVM', label: 'bag-valve mask' },
      ],
      nemsis: 'eMedications.04',
    }),
    performerId: pick({
      label: 'Given by',
      source: 'crew',
      required: true,
      nemsis: 'eMedications.09',
    }),
  },
);
