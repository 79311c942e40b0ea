import type { ItemUse } from '@ems/chart';
import type { NewListItem } from '@ems/protocol';
import { Checkbox, Fieldset, Group, Radio, Stack, TagsInput, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Controller, useController, type Control } from 'react-hook-form';
import type { ItemDraft } from './item-form';
import { labelsOfUses, meaningParts } from './wording';

interface InputProps {
  control: Control<ItemDraft, unknown, NewListItem>;
}

export function SynonymsInput({ control }: InputProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'synonyms' });
  // The error is the list's own, or sits at the index of the entry at fault.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return (
    <TagsInput
      label="Synonyms"
      description="Brand names and abbreviations that also find it. Press Enter after each."
      error={error}
      {...field}
    />
  );
}

export function UsesInput({ control, uses }: InputProps & { uses: ItemUse[] }): ReactNode {
  const { field } = useController({ control, name: 'uses' });
  return (
    <Checkbox.Group
      label="Offered as"
      description="With neither ticked, it is offered as both."
      value={field.value}
      onChange={field.onChange}
    >
      <Group mt={6}>
        {uses.map((use) => (
          <Checkbox key={use} value={use} label={labelsOfUses[use]} />
        ))}
      </Group>
    </Checkbox.Group>
  );
}

export function MeaningInput({ control }: InputProps): ReactNode {
  return (
    <Fieldset legend="What it means" variant="unstyled">
      <Stack gap="xs">
        <Text size="xs" c="dimmed">
          These answers decide what a crew must record. Without a patient, vitals are not required.
        </Text>
        {meaningParts.map(({ key, question }) => (
          <Controller
            key={key}
            control={control}
            name={`meaning.${key}`}
            render={({ field, fieldState }) => (
              <Radio.Group
                label={question}
                value={String(field.value)}
                error={fieldState.error?.message}
                onChange={(value) => field.onChange(value === 'true')}
              >
                <Group my={4}>
                  <Radio ref={field.ref} value="true" label="Yes" />
                  <Radio value="false" label="No" />
                </Group>
              </Radio.Group>
            )}
          />
        ))}
      </Stack>
    </Fieldset>
  );
}
