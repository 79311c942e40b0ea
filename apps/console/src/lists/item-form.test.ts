import { draftOf, inPlainWords, itemFormSchema } from './item-form';

const submit = (listName, typed) =>
  itemFormSchema.safeParse({ ...draftOf(listName, undefined), ...typed }, { error: inPlainWords });
const problemsOf = ({ error }) =>
  error.issues.map(({ path, message }) => [path.join('.'), message]);

test('a name alone makes an item, with a code taken from it', () => {
  expect(submit('condition', { label: ' Gout, acute ' }).data).toEqual({
    listName: 'condition',
    label: 'Gout, acute',
    code: 'GOUT_ACUTE',
    active: true,
    synonyms: [],
    uses: [],
  });
});

test('half a standard code is refused rather than dropped', () => {
  const withStandard = (standard) => problemsOf(submit('condition', { label: 'A', standard }));
  expect(withStandard({ system: '', code: 'X1' })).toEqual([['standard.system', 'Choose one']]);
  expect(withStandard({ system: 'RxNorm', code: ' ' })).toEqual([
    ['standard.code', 'Fill this in'],
  ]);
});

test('a disposition needs each part of its meaning answered', () => {
  const meaning = { patientContact: true, care: false };
  expect(problemsOf(submit('disposition', { label: 'A', meaning }))).toEqual([
    ['meaning.transport', 'Choose one'],
  ]);
});
