import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { Page } from '../kit/Page';
import { Empty, Loaded } from '../kit/states';
import { SessionContext, useSession, useSessionState } from './session';
import { SignInPage } from './SignInPage';

/** Sign-in has no address of its own, so afterwards the user is on the page they asked for. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <Loaded what="the console" query={useSessionState()}>
      {({ session, endedBecause }) =>
        session ? (
          <SessionContext value={session}>{children}</SessionContext>
        ) : (
          <SignInPage endedBecause={endedBecause} />
        )
      }
    </Loaded>
  );
}

/** A courtesy: it is the server that refuses. */
export function AdminOnly(): ReactNode {
  if (useSession().user.role === 'admin') return <Outlet />;
  return (
    <Page title="Administration">
      <Empty
        title="This page is for administrators"
        advice="Ask your agency’s administrator, or sign in with an administrator’s account."
      />
    </Page>
  );
}
