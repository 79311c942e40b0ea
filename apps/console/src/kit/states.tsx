import { Alert, Button, Group, Loader, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

export function Loading({ what }: { what: string }): ReactNode {
  return (
    <Group role="status" justify="center" p="xl">
      <Loader size="sm" />
      <Text c="dimmed">Loading {what}…</Text>
    </Group>
  );
}

interface EmptyProps {
  title: string;
  /** What to do next. */
  advice: string;
  children?: ReactNode;
}

export function Empty({ title, advice, children }: EmptyProps): ReactNode {
  return (
    <Stack role="status" className="panel" align="center" ta="center" gap={6} p="xl">
      <Text fw={700} size="lg">
        {title}
      </Text>
      <Text c="dimmed">{advice}</Text>
      {children}
    </Stack>
  );
}

interface FailureProps {
  title: string;
  error: Error | null;
  onRetry?: () => unknown;
}

/** Shows nothing while there is no error. */
export function Failure({ title, error, onRetry }: FailureProps): ReactNode {
  if (!error) return null;
  return (
    <Alert color="red" title={title} className="screen-only">
      <Group justify="space-between" gap="xs">
        {error.message}
        {onRetry && (
          <Button variant="default" size="xs" onClick={() => onRetry()}>
            Try again
          </Button>
        )}
      </Group>
    </Alert>
  );
}

interface LoadedProps<T> {
  what: string;
  query: { data: T | undefined; error: Error | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** A query's three states. What was already loaded stays in view under a later failure. */
export function Loaded<T>({ what, query, children }: LoadedProps<T>): ReactNode {
  return (
    <>
      <Failure title={`Could not load ${what}`} error={query.error} onRetry={query.refetch} />
      {query.data === undefined ? !query.error && <Loading what={what} /> : children(query.data)}
    </>
  );
}
