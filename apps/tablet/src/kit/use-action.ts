import { useRef, useState } from 'react';
import { messageOf } from './toast';

interface Action {
  /** Ignored while the previous run is still going, so a double tap acts once. */
  run: (work: () => Promise<unknown>) => void;
  isBusy: boolean;
  problem?: string;
}

/** Runs a command for a key, and keeps its refusal for the screen to show. */
export function useAction(onFailure?: (error: unknown) => void): Action {
  const isRunning = useRef(false);
  const [state, setState] = useState<Omit<Action, 'run'>>({ isBusy: false });
  const run: Action['run'] = (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    const finish = (problem?: string): void => {
      isRunning.current = false;
      setState({ isBusy: false, problem });
    };
    work().then(
      () => finish(),
      (error: unknown) => {
        finish(messageOf(error));
        onFailure?.(error);
      },
    );
  };
  return { run, ...state };
}
