import { allergies } from './allergies';
import { conditions } from './conditions';
import { dispositions } from './dispositions';
import { impressions } from './impressions';
import { interventions } from './interventions';
import { medications } from './medications';
import type { StarterItem } from './starter-item';

export type { StarterItem };

/** The lists that a new agency starts with. */
export const starterItems: readonly StarterItem[] = [
  ...conditions,
  ...allergies,
  ...medications,
  ...interventions,
  ...impressions,
  ...dispositions,
];
