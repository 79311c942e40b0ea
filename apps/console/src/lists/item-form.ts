import { codeSystems, type DispositionMeaning, type ListName } from '@ems/chart';
import { newListItemSchema, type NewListItem } from '@ems/protocol';
import { z } from 'zod';

/** An item as the form holds it: a standard code may be half filled in, a meaning unanswered. */
export interface ItemDraft extends Omit<NewListItem, 'standard' | 'meaning'> {
  standard: { system: string; code: string };
  meaning?: Partial<DispositionMeaning>;
}

export const systemChoices = [{ value: '', label: 'None' }, ...codeSystems];

export function draftOf(listName: ListName, item: NewListItem | undefined): ItemDraft {
  return {
    ...(item ?? { listName, code: '', label: '', active: true, synonyms: [], uses: [] }),
    standard: item?.standard ?? { system: '', code: '' },
    // No answer is preset: a wrong "no" would excuse crews from recording vitals.
    meaning: listName === 'disposition' ? { ...item?.meaning } : undefined,
  };
}

/** `Chest pain, cardiac` suggests `CHEST_PAIN_CARDIAC`. */
export function suggestCode(label: string): string {
  const words = label.toUpperCase().match(/[A-Z0-9]+/g) ?? [];
  return words.join('_').slice(0, newListItemSchema.shape.code.maxLength ?? undefined);
}

/** The server's own rules for an item, applied to a draft. */
export const itemFormSchema = z
  .custom<ItemDraft>()
  .transform(({ standard, ...draft }): unknown => ({
    ...draft,
    code: draft.code.trim() || suggestCode(draft.label),
    standard: standard.system === '' && standard.code.trim() === '' ? undefined : standard,
  }))
  .pipe(newListItemSchema);

export const inPlainWords: z.core.$ZodErrorMap = (issue) => {
  if (issue.code !== 'too_big') return issue.code === 'too_small' ? 'Fill this in' : 'Choose one';
  return `At most ${issue.maximum} ${issue.origin === 'array' ? 'entries' : 'characters'}`;
};
