import { choice, image, instant, pick, place, text } from './kinds';

export const signatures = place(
  { section: 'signatures', group: 'signatures' },
  {
    signedAt: instant({ label: 'Signed', required: true, nemsis: 'eOther.19' }),
    role: choice({
      label: 'Signer role',
      required: true,
      choices: [
        { value: 'provider', label: 'Provider' },
        { value: 'patient', label: 'Patient' },
        { value: 'witness', label: 'Witness' },
        { value: 'receiving', label: 'Receiving' },
      ],
      nemsis: 'eOther.12',
    }),
    signerId: pick({ label: 'Crew member', source: 'crew' }),
    printedName: text({ label: 'Printed name', required: true, maxLength: 110 }),
    // The tablet stores images apart and joins them at upload, so the upload's schema requires it.
    imagePng: image({ label: 'Signature', nemsis: 'eOther.18' }),
  },
);
