import { fields, fieldsIn, rowGroups, timeOfRow, type Field, type Row } from '@ems/chart';
import { renderOtherAnswers } from './facts';
import { html, type Content } from './html';
import { answerSpan, renderAnswer, type Reading } from './reading';
import { renderTable } from './table';

interface Treatment {
  group: 'medications' | 'interventions';
  row: Row;
  /** The dose or the outcome, and the fields that it speaks for. */
  summary: Content;
  summarized: readonly Field[];
}

const { dose, unit, route } = fields.medications;
const { success } = fields.interventions;

function medication(row: Row<'medications'>, reading: Reading): Treatment {
  const summarized = [dose, unit, route];
  const summary = summarized.map((field) => html`${renderAnswer(field, row, reading)} `);
  return { group: 'medications', row, summary, summarized };
}

function intervention(row: Row<'interventions'>): Treatment {
  const outcome = row.success ? 'Successful' : 'Not successful';
  const summary = row.success !== undefined && answerSpan(success, outcome);
  return { group: 'interventions', row, summary, summarized: [success] };
}

function cellsOf({ group, row, summary, summarized }: Treatment, reading: Reading): Content[] {
  const { time, noun } = rowGroups[group];
  const { code, performerId } = fields[group];
  const placed = [time, code, performerId, ...summarized];
  return [
    renderAnswer(time, row, reading),
    html`<strong>${renderAnswer(code, row, reading)}</strong> <small>${noun}</small>`,
    [summary, renderOtherAnswers(fieldsIn(group), placed, row, reading)],
    renderAnswer(performerId, row, reading),
  ];
}

/** Medications and interventions share one table, because a reader follows them as one story. */
export function renderTreatments(reading: Reading): Content {
  const { medications, interventions } = reading.chart;
  const timeMs = ({ group, row }: Treatment): number =>
    Date.parse(timeOfRow(group, row) ?? '') || 0;
  const treatments = [
    ...interventions.map(intervention),
    ...medications.map((row) => medication(row, reading)),
  ].sort((a, b) => timeMs(a) - timeMs(b));
  return [
    treatments.length > 0 &&
      renderTable(
        'Treatments',
        ['Time', 'Treatment', 'Details', 'By'],
        treatments.map((treatment) => cellsOf(treatment, reading)),
      ),
    interventions.length === 0 && html`<p class="pcr-note">No interventions were recorded.</p>`,
    medications.length === 0 && html`<p class="pcr-note">No medications were recorded.</p>`,
  ];
}
