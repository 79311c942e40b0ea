import { Affix, Alert } from '@mantine/core';
import type { ReactNode } from 'react';

interface FloatingFailureProps {
  title: string;
  mutation: { error: Error | null; reset: () => void };
}

/** For a change made from a row, which may be far below the top of the page. */
export function FloatingFailure({ title, mutation }: FloatingFailureProps): ReactNode {
  if (!mutation.error) return null;
  return (
    <Affix position={{ bottom: 12, right: 12 }} maw="calc(100vw - 24px)">
      <Alert
        color="red"
        title={title}
        withCloseButton
        closeButtonLabel="Dismiss"
        onClose={mutation.reset}
      >
        {mutation.error.message}
      </Alert>
    </Affix>
  );
}
