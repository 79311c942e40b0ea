export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock, this device only';

const MAX_VALUE_BYTES = 2048;

interface Options {
  keychainAccessible?: string;
  requireAuthentication?: boolean;
}

export const keychain = {
  entries: new Map<string, { value: string; options: Options }>(),
  /** While the screen is locked, iOS refuses entries stored with the default accessibility. */
  isScreenLocked: false,
  /** As between a restart and the first unlock. */
  isUnreadable: false,
};

function checkName(name: string) {
  if (!/^[\w.-]+$/.test(name)) throw new Error('Invalid key provided to SecureStore');
}

export async function getItemAsync(name: string) {
  checkName(name);
  const entry = keychain.entries.get(name);
  const needsUnlock = entry && !entry.options.keychainAccessible;
  if (keychain.isUnreadable || (keychain.isScreenLocked && needsUnlock)) {
    throw new Error('User interaction is not allowed');
  }
  return entry?.value ?? null;
}

export async function setItemAsync(name: string, value: string, options: Options = {}) {
  checkName(name);
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error('The value is too large');
  keychain.entries.set(name, { value, options });
}

export async function deleteItemAsync(name: string) {
  checkName(name);
  keychain.entries.delete(name);
}
