import { z } from 'zod';

export const listNames = [
  'condition',
  'allergy',
  'medication',
  'intervention',
  'impression',
  'disposition',
] as const;
export type ListName = (typeof listNames)[number];

/** Crew members and units are picked, and remembered by a chart, just as list items are. */
export type SourceName = ListName | 'crew' | 'unit';

/** Where an item is offered: medications as `given` or `home`, allergies as `drug` or `other`. */
export const itemUses = ['given', 'home', 'drug', 'other'] as const;
export type ItemUse = (typeof itemUses)[number];

export const certLevels = ['EMT', 'AEMT', 'Paramedic'] as const;
export type CertLevel = (typeof certLevels)[number];

export const codeSystems = ['ICD-10-CM', 'RxNorm', 'SNOMED CT'] as const;

const standardCodeSchema = z.object({
  system: z.enum(codeSystems),
  code: z.string().trim().min(1).max(30),
});
export type StandardCode = z.infer<typeof standardCodeSchema>;

const meaningSchema = z.object({
  patientContact: z.boolean(),
  care: z.boolean(),
  transport: z.boolean(),
});
/** What a disposition says about the call. Rules read this, never the label. */
export type DispositionMeaning = z.infer<typeof meaningSchema>;

export const termSchema = z.object({
  label: z.string().trim().min(1).max(200),
  standard: standardCodeSchema.optional(),
  meaning: meaningSchema.optional(),
  certLevel: z.enum(certLevels).optional(),
});
/** What a code stood for when it was picked. */
export type Term = z.infer<typeof termSchema>;

export const pickListItemSchema = termSchema.omit({ certLevel: true }).extend({
  id: z.guid(),
  listName: z.enum(listNames),
  code: z.string().min(1).max(64),
  active: z.boolean(),
  /** Brand names and abbreviations that search also matches. */
  synonyms: z.array(z.string().trim().min(1).max(100)).max(30),
  /** Empty means wherever its list is offered. */
  uses: z.array(z.enum(itemUses)),
});
export type PickListItem = z.infer<typeof pickListItemSchema>;

/** Looks a code up in the agency's lists, roster or units, inactive entries included. */
export type TermLookup = (source: SourceName, code: string) => Term | undefined;

export type Terms = Partial<Record<SourceName, Record<string, Term>>>;
