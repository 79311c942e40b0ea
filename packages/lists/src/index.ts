import { dispositions } from './dispositions';
import { itemsOf, type StarterItem } from './starter-item';

export type { StarterItem };

export const starterItems: readonly StarterItem[] = [
  ...itemsOf(
    'condition',
    [],
    [
      ['HTN', 'Hypertension', null],
      ['DM2', 'Type 2 diabetes', null],
      ['ASTHMA', 'Asthma', null],
    ],
  ),
  ...itemsOf('allergy', ['drug'], [['PENICILLIN', 'Penicillin', null]]),
  ...itemsOf('allergy', ['other'], [['LATEX', 'Latex', null]]),
  ...itemsOf(
    'medication',
    ['given', 'home'],
    [
      ['ASPIRIN', 'Aspirin', null],
      ['NITROGLYCERIN', 'Nitroglycerin', null],
      ['OXYGEN', 'Oxygen', null],
    ],
  ),
  ...itemsOf('medication', ['home'], [['LISINOPRIL', 'Lisinopril', null]]),
  ...itemsOf('intervention', [], [['IV_ACCESS', 'IV access', null]]),
  ...itemsOf('impression', [], [['CHEST_PAIN', 'Chest pain', null]]),
  ...dispositions,
];
