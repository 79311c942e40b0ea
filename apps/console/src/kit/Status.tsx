import type { ReactNode } from 'react';

/** Word, icon and colour together. */
export function Status({
  isActive,
  otherwise,
}: {
  isActive: boolean;
  otherwise: string;
}): ReactNode {
  return (
    <span style={isActive ? { color: 'var(--green)' } : { color: 'var(--amber)', fontWeight: 700 }}>
      <svg viewBox="0 0 12 12" width="12" height="12" fill="none" aria-hidden>
        <path
          d={isActive ? 'M1.5 6.5l3 3 6-7' : 'M2 2l8 8M10 2l-8 8'}
          stroke="currentColor"
          strokeWidth="2"
        />
      </svg>{' '}
      {isActive ? 'Active' : otherwise}
    </span>
  );
}
