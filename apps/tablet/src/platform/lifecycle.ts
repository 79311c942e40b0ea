import type { Device } from '@ems/device';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export function watchLifecycle(device: Device): void {
  // `isInternetReachable` can stick at false on Android, and an agency's server may be local.
  addNetworkStateListener(({ isConnected }) => device.sync.networkChanged(isConnected === true));
  AppState.addEventListener('change', (state) => {
    if (state === 'active') device.foregrounded();
    else void device.backgrounded();
  });
}
