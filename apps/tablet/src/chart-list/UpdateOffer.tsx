import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { Key } from '../kit/Key';
import { appUpdate, applyAppUpdate } from '../platform';
import { useDeviceState } from '../shell/device-context';

/** Offered only on the Chart List, so that a new build never reloads under an open chart. */
export function UpdateOffer(): ReactNode {
  const { isReady } = useSnapshot(appUpdate);
  // After a failed write, edits are only in memory, and a reload would lose them.
  const hasUnsavedWork = useDeviceState().storageProblem !== undefined;
  if (!isReady || hasUnsavedWork) return null;
  return <Key big icon="sync" label="Update app" onPress={applyAppUpdate} />;
}
