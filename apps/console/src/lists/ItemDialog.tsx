import type { ListName, PickListItem } from '@ems/chart';
import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group, Modal, NativeSelect, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Refusal } from '../api/request';
import { Failure } from '../kit/states';
import { MeaningInput, SynonymsInput, UsesInput } from './item-inputs';
import { draftOf, inPlainWords, itemFormSchema, suggestCode, systemChoices } from './item-form';
import { useSaveItem } from './queries';
import { lists } from './wording';

interface ItemDialogProps {
  listName: ListName;
  /** Missing for a new item. */
  item: PickListItem | undefined;
  onSaved: (label: string) => void;
  onCancel: () => void;
}

export function ItemDialog({ listName, item, onSaved, onCancel }: ItemDialogProps): ReactNode {
  const { noun, uses } = lists[listName];
  const save = useSaveItem();
  const { register, control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itemFormSchema, { error: inPlainWords }),
    defaultValues: draftOf(listName, item),
  });
  const { errors, isDirty } = formState;
  const label = useWatch({ control, name: 'label' });
  const submit = handleSubmit((entered) =>
    save.mutate({ ...entered, id: item?.id }, { onSuccess: () => onSaved(entered.label) }),
  );
  const codeInUse = save.error instanceof Refusal && save.error.code === 'codeInUse';

  return (
    <Modal
      opened
      size="lg"
      title={`${item ? 'Edit' : 'Add'} ${noun}`}
      onClose={onCancel}
      closeOnClickOutside={false}
      closeOnEscape={!isDirty}
    >
      <form noValidate autoComplete="off" onSubmit={submit}>
        <Stack gap="sm">
          <TextInput
            label="Name"
            description={item && 'Charts already written keep the old name.'}
            data-autofocus
            error={errors.label?.message}
            {...register('label')}
          />
          <TextInput
            label="Code"
            description={
              item
                ? 'A code never changes, because charts refer to it.'
                : 'Leave it empty to take it from the name. It can never be changed or reused.'
            }
            placeholder={suggestCode(label)}
            readOnly={item !== undefined}
            variant={item ? 'unstyled' : 'default'}
            error={codeInUse ? save.error?.message : !errors.label && errors.code?.message}
            {...register('code')}
          />
          <SynonymsInput control={control} />
          {uses && <UsesInput control={control} uses={uses} />}
          {listName === 'disposition' && <MeaningInput control={control} />}
          <Group grow align="start">
            <NativeSelect
              label="Standard"
              data={systemChoices}
              error={errors.standard?.system?.message}
              {...register('standard.system')}
            />
            <TextInput
              label="Standard code"
              error={errors.standard?.code?.message}
              {...register('standard.code')}
            />
          </Group>
          <Failure title="Not saved" error={codeInUse ? null : save.error} />
          <Group justify="end" gap="xs" mt="xs">
            <Button variant="default" onClick={onCancel}>
              Cancel
            </Button>
            <Button type="submit" loading={save.isPending}>
              Save
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
