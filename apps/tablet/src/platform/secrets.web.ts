import type { Secrets } from '@ems/device';
import { createStore, del, get, set, type UseStore } from 'idb-keyval';

// A browser has no secure store. Each secret is sealed with a key that scripts can use but not
// read. The browser keeps that key in its profile, so a stolen tablet relies on disk encryption.

interface Sealed {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const STORE = 'secrets';
const relaxed = createStore('ems-chart', STORE);

/** By default a write is confirmed before it is on disk, and a power cut could take the key. */
const durable: UseStore = (mode, run) =>
  relaxed('readonly', ({ transaction: { db } }) =>
    run(db.transaction(STORE, mode, { durability: 'strict' }).objectStore(STORE)),
  );

export const secrets: Secrets = {
  async get(name) {
    const sealed = await get<Sealed>(name, relaxed);
    if (!sealed) return null;
    const { key, iv, ciphertext } = sealed;
    const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext);
    return new TextDecoder().decode(bytes);
  },
  async set(name, value) {
    const uses = ['encrypt', 'decrypt'] as const;
    const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, uses);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = new TextEncoder().encode(value);
    const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, bytes);
    await set(name, { key, iv, ciphertext } satisfies Sealed, durable);
  },
  remove: (name) => del(name, durable),
};
