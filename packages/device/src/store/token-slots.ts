import type { Secrets } from '../platform';

// A secure store cannot list its entries, and on iOS they outlive an uninstall. Tokens therefore
// sit in numbered slots, so that a fresh install can find and remove them all.

const SLOT_COUNT = 'token-slot-count';

export const slotName = (slot: number): string => `tokens.${slot}`;

const countSlots = async (secrets: Secrets): Promise<number> =>
  Number(await secrets.get(SLOT_COUNT));

export async function claimSlot(secrets: Secrets, taken: readonly number[]): Promise<number> {
  let slot = 0;
  while (taken.includes(slot)) slot += 1;
  if (slot >= (await countSlots(secrets))) await secrets.set(SLOT_COUNT, String(slot + 1));
  return slot;
}

export async function emptyAllSlots(secrets: Secrets): Promise<void> {
  const count = await countSlots(secrets);
  for (let slot = 0; slot < count; slot += 1) await secrets.remove(slotName(slot));
}
