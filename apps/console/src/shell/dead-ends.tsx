import { Box, Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Page } from '../kit/Page';
import { Empty } from '../kit/states';
import { Bar } from './Bar';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Not found">
      <Empty title="Nothing is at this address" advice="Check the link, or search the charts.">
        <Button component={Link} to="/charts" variant="default">
          Go to charts
        </Button>
      </Empty>
    </Page>
  );
}

export function CrashPage(): ReactNode {
  return (
    <>
      <Bar />
      <Box component="main" p="md">
        <Empty title="This page failed" advice="Nothing stored is affected. Reload to carry on.">
          <Button onClick={() => location.reload()}>Reload</Button>
        </Empty>
      </Box>
    </>
  );
}
