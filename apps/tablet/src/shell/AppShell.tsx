import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import type { Device } from '@ems/device';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { subscribe } from 'valtio';
import { appearance, type Appearance } from '../kit/night-mode';
import { typefaces } from '../kit/theme';
import { ThemeProvider } from '../kit/ThemeProvider';
import { messageOf, showFailure } from '../kit/toast';
import { getDevice } from '../platform';
import { AccessGate } from './AccessGate';
import { DeviceContext } from './device-context';
import { StartScreen, type StartProblem } from './StartScreen';

const fonts = {
  [typefaces.regular]: AtkinsonHyperlegibleNext_400Regular,
  [typefaces.bold]: AtkinsonHyperlegibleNext_700Bold,
};

const APPEARANCE = 'appearance';

/** Opens the device, then shows whatever the present user may see. */
export function AppShell(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [device, setDevice] = useState<Device>();
  const [problem, setProblem] = useState<StartProblem>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    getDevice(() => setProblem({ kind: 'other-tab' })).then(
      (opened) => {
        appearance.choice = (opened.preferences.get(APPEARANCE) ?? 'system') as Appearance;
        setDevice(opened);
      },
      (error: unknown) => setProblem({ kind: 'failed', message: messageOf(error) }),
    );
  }, [tries]);

  useEffect(
    () =>
      subscribe(appearance, () => {
        device?.preferences.set(APPEARANCE, appearance.choice).catch(showFailure);
      }),
    [device],
  );

  // The system's typeface is better than no app.
  const canDraw = areFontsLoaded || fontError !== null;
  return (
    <ThemeProvider>
      <StatusBar style="light" />
      {device && canDraw ? (
        <DeviceContext value={device}>
          <AccessGate />
        </DeviceContext>
      ) : (
        <StartScreen problem={canDraw ? problem : undefined} onRetry={() => setTries(tries + 1)} />
      )}
    </ThemeProvider>
  );
}
