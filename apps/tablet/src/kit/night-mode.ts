import { useColorScheme } from 'react-native';
import { proxy, useSnapshot } from 'valtio';

export type Appearance = 'system' | 'day' | 'night';

export const appearance = proxy<{ choice: Appearance }>({ choice: 'system' });

export function useNightMode(): { isNight: boolean; toggle: () => void } {
  const system = useColorScheme() === 'dark' ? 'night' : 'day';
  const { choice } = useSnapshot(appearance);
  const isNight = (choice === 'system' ? system : choice) === 'night';
  const toggle = (): void => {
    const wanted = isNight ? 'day' : 'night';
    // Toggling back to what the system shows goes back to following it.
    appearance.choice = wanted === system ? 'system' : wanted;
  };
  return { isNight, toggle };
}
