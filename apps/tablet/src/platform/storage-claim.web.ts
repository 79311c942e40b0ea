import { Refusal } from '@ems/device';

const LOCK = 'ems-chart-storage';

let firstTry: Promise<boolean> | undefined;
let waiting: Promise<boolean> | undefined;
let isHeld = false;

/** Resolves once this tab alone has the storage, which it keeps until it closes. */
export async function claimStorage(onWaiting?: () => void): Promise<void> {
  refuseUnfitBrowser();
  if (isHeld || (await (firstTry ??= requestLock({ ifAvailable: true })))) return;
  onWaiting?.();
  await (waiting ??= requestLock({}));
}

export function holdsStorage(): boolean {
  return isHeld;
}

function requestLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        isHeld = lock !== null;
        resolve(isHeld);
        if (!isHeld) return undefined;
        // Otherwise the browser may evict charts when space runs low. It is free to say no.
        void navigator.storage.persist();
        return new Promise<never>(() => {});
      })
      .catch(() => reject(new Refusal(NO_STORAGE)));
  });
}

const NO_STORAGE =
  'This browser cannot store charts. Use a current Chrome, Edge, Safari or Firefox, outside ' +
  'private browsing, and allow this site to store data.';

function refuseUnfitBrowser(): void {
  if (!isSecureContext) {
    throw new Refusal(
      'Charts can only be stored over a secure connection. Open this app at its https:// ' +
        'address, which your administrator can give you.',
    );
  }
  if (!navigator.locks || !navigator.storage?.getDirectory || !globalThis.WebAssembly) {
    throw new Refusal(NO_STORAGE);
  }
}
