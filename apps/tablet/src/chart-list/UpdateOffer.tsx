import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { Key } from '../kit/Key';
import { appUpdate, applyAppUpdate } from '../platform';

/** Offered only on the Chart List, so that a new build never reloads under an open chart. */
export function UpdateOffer(): ReactNode {
  if (!useSnapshot(appUpdate).isReady) return null;
  return <Key big icon="sync" label="Update app" onPress={applyAppUpdate} />;
}
