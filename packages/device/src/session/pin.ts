import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Random } from '../platform';
import { Refusal } from '../refusal';

export const MIN_PIN_LENGTH = 6;

export interface PinVerifier {
  salt: string;
  digest: string;
}

// Not stretched: no stretching that a slow tablet can afford protects a million possibilities.
// What protects a PIN is the encrypted database around its verifier, and the limit on tries.
const digestOf = (pin: string, salt: string): string =>
  bytesToHex(hmac(sha256, hexToBytes(salt), utf8ToBytes(pin)));

export async function makeVerifier(pin: string, random: Random): Promise<PinVerifier> {
  if (!/^\d+$/.test(pin) || pin.length < MIN_PIN_LENGTH) {
    throw new Refusal(`A PIN needs at least ${MIN_PIN_LENGTH} digits`);
  }
  const salt = bytesToHex(await random.bytes(16));
  return { salt, digest: digestOf(pin, salt) };
}

export function isRightPin(pin: string, { salt, digest }: PinVerifier): boolean {
  return digestOf(pin, salt) === digest;
}
