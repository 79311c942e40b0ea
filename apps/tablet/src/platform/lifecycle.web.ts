import type { Device } from '@ems/device';

export function watchLifecycle(device: Device): void {
  addEventListener('online', () => device.sync.networkChanged(true));
  addEventListener('offline', () => device.sync.networkChanged(false));
  addEventListener('pagehide', () => void device.backgrounded());
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') device.foregrounded();
    else void device.backgrounded();
  });
}
