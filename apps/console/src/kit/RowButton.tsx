import { Button } from '@mantine/core';
import type { ReactNode } from 'react';

interface RowButtonProps {
  action: string;
  /** Completes the accessible name, since every row has the same buttons. */
  subject: string;
  onClick: () => void;
}

export function RowButton({ action, subject, onClick }: RowButtonProps): ReactNode {
  return (
    <Button variant="default" size="xs" aria-label={`${action} ${subject}`} onClick={onClick}>
      {action}
    </Button>
  );
}
