import { fields, fieldsIn, rowsInTimeOrder } from '@ems/chart';
import { renderOtherAnswers } from './facts';
import { html, type Content } from './html';
import { renderAnswer, type Reading } from './reading';

export function renderMarks(reading: Reading): Content {
  const { markedAt } = fields.marks;
  const items = rowsInTimeOrder(reading.chart, 'marks').map(
    (row) =>
      html`<li>
        ${renderAnswer(markedAt, row, reading)}
        ${renderOtherAnswers(fieldsIn('marks'), [markedAt], row, reading)}
      </li>`,
  );
  return (
    items.length > 0 &&
    html`<div class="pcr-marks">
      <span class="pcr-label">Marked times (unlabelled: they say when, not what)</span>
      <ul>
        ${items}
      </ul>
    </div>`
  );
}
