import type { Random } from '@ems/device';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';

export const random: Random = {
  // The synchronous call can fall back to Math.random in development.
  bytes: (count) => getRandomBytesAsync(count),
  uuid: () => randomUUID(),
};
