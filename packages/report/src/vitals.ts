import {
  answerIn,
  fields,
  fieldsIn,
  formatAnswer,
  gcsTotal,
  rowsInTimeOrder,
  type Field,
  type VitalSet,
} from '@ems/chart';
import { renderNotRecorded } from './facts';
import { html, type Content, type Html } from './html';
import { answerSpan, isAnsweredIn, renderAnswer, type Reading } from './reading';
import { blank, renderTable } from './table';

interface Column {
  label: string;
  unit?: string;
  fields: readonly Field[];
  cell: (set: VitalSet, reading: Reading) => Content;
}

const { sbp, dbp, gcsE, gcsV, gcsM } = fields.vitals;

/** The unit stands once, in the column's heading. */
function renderBare(field: Field, set: VitalSet, reading: Reading): Html {
  if (field.kind !== 'number') return renderAnswer(field, set, reading) ?? blank;
  const text = formatAnswer({ ...field, unit: undefined }, answerIn(set, field), reading.terms);
  return text === '' ? blank : answerSpan(field, text);
}

/** "Refused" for a whole measurement is said once, not once for each of its parts. */
function renderShared(parts: [Field, ...Field[]], set: VitalSet, reading: Reading): Content {
  const answers = parts.map((part) => answerIn(set, part));
  const texts = new Set(parts.map((part, index) => formatAnswer(part, answers[index], {})));
  const isShared = texts.size === 1 && answers.every((answer) => typeof answer !== 'number');
  return isShared && renderBare(parts[0], set, reading);
}

const combinedColumns: Column[] = [
  {
    label: 'BP',
    unit: sbp.unit,
    fields: [sbp, dbp],
    cell: (set, reading) =>
      renderShared([sbp, dbp], set, reading) ||
      html`${renderBare(sbp, set, reading)}/${renderBare(dbp, set, reading)}`,
  },
  {
    label: 'GCS',
    fields: [gcsE, gcsV, gcsM],
    cell: (set, reading) => {
      const [eye, verbal, motor] = [gcsE, gcsV, gcsM].map((part) => renderBare(part, set, reading));
      return (
        renderShared([gcsE, gcsV, gcsM], set, reading) ||
        html`${gcsTotal(set)} <small>(E${eye} V${verbal} M${motor})</small>`
      );
    },
  },
];

function columnOf(field: Field): Column {
  return (
    combinedColumns.find((column) => column.fields.includes(field)) ?? {
      label: field.label,
      unit: field.kind === 'number' ? field.unit : undefined,
      fields: [field],
      cell: (set, reading) => renderBare(field, set, reading),
    }
  );
}

export function renderVitals(reading: Reading): Content {
  const sets = rowsInTimeOrder(reading.chart, 'vitals');
  if (sets.length === 0) return html`<p class="pcr-note">No vital sets were recorded.</p>`;
  const columns = [...new Set(fieldsIn('vitals').map(columnOf))];
  const used = columns.filter((column) =>
    sets.some((set) => column.fields.some((field) => isAnsweredIn(set, field))),
  );
  return [
    renderTable(
      'Vitals',
      used.map(({ label, unit }) => html`${label} ${unit && html`<small>${unit}</small>`}`),
      sets.map((set) => used.map((column) => column.cell(set, reading))),
    ),
    renderNotRecorded(columns.filter((column) => !used.includes(column)).map(({ label }) => label)),
  ];
}
