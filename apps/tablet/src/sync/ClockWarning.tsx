import { MINUTE_MS } from '@ems/chart';
import type { ReactNode } from 'react';
import { Notice } from '../kit/Status';
import { useDeviceState } from '../shell/device-context';

export function ClockWarning(): ReactNode {
  const { clockDifferenceMs } = useDeviceState().sync;
  if (clockDifferenceMs === undefined) return null;
  const minutes = Math.round(Math.abs(clockDifferenceMs) / MINUTE_MS);
  const amount = minutes < 120 ? `${minutes} minutes` : `${Math.round(minutes / 60)} hours`;
  const direction = clockDifferenceMs > 0 ? 'ahead of' : 'behind';
  return (
    <Notice
      tone="amber"
      message={`This tablet's clock is ${amount} ${direction} the server's. Set its date and time to automatic.`}
    />
  );
}
