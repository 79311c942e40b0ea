import { tabletName, type AccessList, type Role, type Tablet } from '@ems/protocol';
import { Anchor, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DataTable, type Column } from '../kit/DataTable';
import { FloatingFailure } from '../kit/FloatingFailure';
import { formatLocalTime } from '../kit/local-time';
import { Page } from '../kit/Page';
import { RowButton } from '../kit/RowButton';
import { Empty, Loaded } from '../kit/states';
import { Status } from '../kit/Status';
import { useDialog } from '../kit/use-dialog';
import { useSession } from '../session/session';
import { useAccessList, useSetAccess, type Holder } from './queries';
import { RevokeDialog } from './RevokeDialog';

type Member = AccessList['users'][number];

const roleLabels: Record<Role, string> = {
  provider: 'Provider',
  reviewer: 'Reviewer',
  admin: 'Administrator',
};

const userColumns: Column<Member>[] = [
  { heading: 'Name', kind: 'title', cell: (user) => user.displayName },
  { heading: 'E-mail', cell: (user) => user.email },
  {
    heading: 'Role',
    cell: (user) => [roleLabels[user.role], user.certLevel].filter(Boolean).join(', '),
  },
];

const tabletColumns: Column<Tablet>[] = [
  { heading: 'Tablet', kind: 'title', cell: (tablet) => tabletName(tablet.id) },
  { heading: 'Last user', cell: (tablet) => tablet.lastUserName },
  { heading: 'Last seen', kind: 'tight', cell: (tablet) => formatLocalTime(tablet.lastSeenAt) },
];

function userHolder({ id, displayName, active }: Member): Holder {
  return { kind: 'users', id, name: displayName, active };
}

function tabletHolder({ id, active }: Tablet): Holder {
  return { kind: 'tablets', id, name: `tablet ${tabletName(id)}`, active };
}

function ActivityLink({ kind, id, name }: Holder): ReactNode {
  const to = `/audit?${kind === 'users' ? 'userId' : 'deviceId'}=${id}`;
  return (
    <Anchor component={Link} to={to} underline="always" aria-label={`Activity of ${name}`}>
      Activity
    </Anchor>
  );
}

export function AccessPage(): ReactNode {
  const ownId = useSession().user.id;
  const query = useAccessList();
  const setAccess = useSetAccess();
  const revoking = useDialog<Holder>();

  function actionFor(holder: Holder): ReactNode {
    if (holder.id === ownId) return 'You';
    const restore = (): void => setAccess.mutate({ ...holder, active: true });
    return (
      <RowButton
        action={holder.active ? 'Revoke' : 'Restore'}
        subject={holder.name}
        onClick={holder.active ? () => revoking.open(holder) : restore}
      />
    );
  }

  function accessColumns<R>(holderOf: (row: R) => Holder): Column<R>[] {
    return [
      {
        heading: 'Status',
        kind: 'tight',
        cell: (row) => <Status isActive={holderOf(row).active} otherwise="Revoked" />,
      },
      { heading: 'Audit trail', cell: (row) => <ActivityLink {...holderOf(row)} /> },
      { heading: 'Actions', kind: 'actions', cell: (row) => actionFor(holderOf(row)) },
    ];
  }

  return (
    <Page title="Access" hint="Revoke someone who has left, or a tablet that is lost.">
      <Loaded what="users and tablets" query={query}>
        {({ users, tablets }) => (
          <>
            <Title order={2} size="1.125rem">
              Users
            </Title>
            <DataTable
              label="Users"
              columns={[...userColumns, ...accessColumns(userHolder)]}
              rows={users}
              keyOf={(user) => user.id}
            />
            <div>
              <Title order={2} size="1.125rem" mt="sm">
                Tablets
              </Title>
              <Text c="dimmed">Each tablet shows its name in its own Settings.</Text>
            </div>
            {tablets.length > 0 ? (
              <DataTable
                label="Tablets"
                columns={[...tabletColumns, ...accessColumns(tabletHolder)]}
                rows={tablets}
                keyOf={(tablet) => tablet.id}
              />
            ) : (
              <Empty
                title="No tablets yet"
                advice="A tablet appears here once someone signs in on it."
              />
            )}
          </>
        )}
      </Loaded>
      <FloatingFailure title="Access was not restored" mutation={setAccess} />
      {revoking.subject && <RevokeDialog holder={revoking.subject} onClose={revoking.close} />}
    </Page>
  );
}
