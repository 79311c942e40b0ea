import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PageProps {
  /** Also the window's title, which browsers keep in their history: never patient data. */
  title: string;
  hint?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, hint, actions, children }: PageProps): ReactNode {
  return (
    <Stack gap="sm">
      <title>{`${title} · EMS Console`}</title>
      <div className="screen-only">
        <Group justify="space-between" gap="xs">
          <Title order={1} size="1.5rem">
            {title}
          </Title>
          <Group gap="xs">{actions}</Group>
        </Group>
        {hint && <Text c="dimmed">{hint}</Text>}
      </div>
      {children}
    </Stack>
  );
}
