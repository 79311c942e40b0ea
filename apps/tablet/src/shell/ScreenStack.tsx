import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '../kit/theme';

/**
 * Entry forms are pushed like any screen rather than presented natively, because iOS draws a native
 * modal above the lock screen.
 */
export function ScreenStack(): ReactNode {
  const contentStyle = { backgroundColor: usePalette().ground };
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'none', gestureEnabled: false, contentStyle }}
    />
  );
}

export function goToChartList(): void {
  router.dismissTo('/');
}
