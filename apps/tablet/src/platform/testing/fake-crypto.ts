import { randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const getRandomBytesAsync = async (count: number) => Uint8Array.from(randomBytes(count));
