import { useContext, useEffect, useEffectEvent } from 'react';
import { CoveredContext } from '../kit/Dialog';
import { watchKeys } from '../platform';

/** The keypads on screen, oldest first. Only the newest hears the keyboard. */
const listening: object[] = [];

/** `onKey` returns true for a key that it used. */
export function useHardwareKeys(onKey: (key: string) => boolean): void {
  const isCovered = useContext(CoveredContext);
  const handle = useEffectEvent(onKey);
  useEffect(() => {
    if (isCovered) return;
    const self = {};
    listening.push(self);
    const stop = watchKeys((key) => listening.at(-1) === self && handle(key));
    return () => {
      stop();
      listening.splice(listening.indexOf(self), 1);
    };
  }, [isCovered]);
}
