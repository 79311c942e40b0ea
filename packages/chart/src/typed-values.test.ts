import fc from 'fast-check';
import { fields } from './fields';
import { isFullyTyped, parseDate, parseNumber } from './typed-values';

const { dose } = fields.medications;
const { sbp, spo2, gcsE, pain } = fields.vitals;

test.each([
  ['0.5', 0.5],
  ['0,5', 0.5],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['5.', 5],
  [' 324 ', 324],
])('"%s" is %d', (typed, value) => {
  expect(parseNumber(dose, typed)).toEqual({ value });
});

test.each(['1.2.3', '1,000', '12,500', '1,000,000', '1e3', '-5', '.', '5 mg', '0x10'])(
  '"%s" is refused with a reason',
  (typed) => {
    expect(parseNumber(dose, typed).problem).toMatch(/must be a number|without the comma/);
  },
);

test('blank is no answer, and zero is a measurement', () => {
  expect(parseNumber(sbp, ' ')).toEqual({ value: undefined });
  expect(parseNumber(sbp, '0')).toEqual({ value: 0 });
});

test('a value out of range or too fine is refused in words that say what to enter', () => {
  expect(parseNumber(spo2, '198').problem).toBe('SpO2 must be from 0 to 100%');
  expect(parseNumber(sbp, '120.5').problem).toBe('Systolic must be a whole number');
  expect(parseNumber(fields.patient.weightKg, '0.2').problem).toBe(
    'Weight must be from 0.3 to 350 kg',
  );
});

test('any text gives a problem, no answer, or a value in range', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[0-9.,]{0,8}$/)), (typed) => {
      const parsed = parseNumber(dose, typed);
      if (parsed.problem !== undefined) return true;
      if (parsed.value === undefined) return typed.trim() === '';
      return parsed.value >= dose.accepted.min && parsed.value <= dose.accepted.max;
    }),
    { seed: 3, numRuns: 2_000 },
  );
});

test('the keypad moves on only when another digit is impossible', () => {
  expect(['1', '12', '30'].map((digits) => isFullyTyped(sbp, digits))).toEqual([
    false,
    false,
    false,
  ]);
  expect(['0', '31', '80', '120'].map((digits) => isFullyTyped(sbp, digits))).toEqual([
    true,
    true,
    true,
    true,
  ]);
  expect([isFullyTyped(spo2, '10'), isFullyTyped(spo2, '98')]).toEqual([false, true]);
  expect([isFullyTyped(pain, '1'), isFullyTyped(pain, '2'), isFullyTyped(gcsE, '1')]).toEqual([
    false,
    true,
    true,
  ]);
  expect(isFullyTyped(dose, '0')).toBe(false);
});

test('a date is month, day and year, and has to exist', () => {
  expect(parseDate('02292008')).toEqual({ value: '2008-02-29' });
  for (const digits of ['02292009', '02302008', '14031962', '00001962']) {
    expect(parseDate(digits).problem).toBe('There is no such date');
  }
  expect(parseDate('031462').problem).toMatch(/4-digit year/);
});
