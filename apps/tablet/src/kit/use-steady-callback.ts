import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that keeps its identity and always runs the latest one, so that `memo` can work. */
export function useSteadyCallback(handler: () => void): () => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback(() => latest.current(), []);
}
