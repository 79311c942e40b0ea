import type { ReactNode } from 'react';
import classes from './DataTable.module.css';

interface RowButtonProps {
  action: string;
  /** Completes the accessible name, since every row has the same buttons. */
  subject: string;
  onClick: () => void;
}

/** A plain button, because hundreds of Mantine's make a long list slow to open. */
export function RowButton({ action, subject, onClick }: RowButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={classes.rowButton}
      aria-label={`${action} ${subject}`}
      onClick={onClick}
    >
      {action}
    </button>
  );
}
