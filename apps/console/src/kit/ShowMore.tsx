import { Button, Group, Text } from '@mantine/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface ShowMoreProps {
  shown: number;
  query: UseInfiniteQueryResult;
}

export function ShowMore({ shown, query }: ShowMoreProps): ReactNode {
  return (
    <Group justify="space-between">
      <Text role="status" c="dimmed">
        {query.hasNextPage ? `The newest ${shown} are shown` : `${shown} found`}
      </Text>
      {query.hasNextPage && (
        <Button
          variant="default"
          onClick={() => void query.fetchNextPage({ cancelRefetch: false })}
        >
          {query.isFetchingNextPage
            ? 'Loading…'
            : query.isFetchNextPageError
              ? 'That failed. Try again'
              : 'Show older'}
        </Button>
      )}
    </Group>
  );
}
