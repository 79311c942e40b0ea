import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Failure } from '../kit/states';
import { useSetAccess, type Holder } from './queries';

const consequences = {
  users: 'Their sessions end, and they cannot sign in. The charts they wrote stay.',
  tablets: 'Its sessions end, and nobody can sign in on it or upload from it. It is not erased.',
};

interface RevokeDialogProps {
  holder: Holder;
  onClose: () => void;
}

export function RevokeDialog({ holder, onClose }: RevokeDialogProps): ReactNode {
  const setAccess = useSetAccess();
  const revoke = (): void => setAccess.mutate({ ...holder, active: false }, { onSuccess: onClose });
  return (
    <Modal opened title={`Revoke ${holder.name}?`} onClose={onClose}>
      <Stack gap="sm">
        <Text>{consequences[holder.kind]}</Text>
        <Text>
          A tablet with no connection learns of this when it next connects. You can restore access
          at any time.
        </Text>
        <Failure title="Not revoked" error={setAccess.error} />
        <Group justify="end" gap="xs">
          <Button variant="default" data-autofocus onClick={onClose}>
            Cancel
          </Button>
          <Button color="red" loading={setAccess.isPending} onClick={revoke}>
            Revoke
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
