import type { ReactNode } from 'react';
import classes from './Shell.module.css';

export function Bar({ children }: { children?: ReactNode }): ReactNode {
  return (
    <header className={`${classes.bar} screen-only`}>
      <div className={classes.brand}>
        <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={28} height={28} />
        EMS Console
      </div>
      {children}
    </header>
  );
}
