import { fields, fieldsIn, formatDateTime, formatOffset, rowsInTimeOrder } from '@ems/chart';
import type { Instant, Row } from '@ems/chart';
import { renderOtherAnswers } from './facts';
import { html, type Content, type Html } from './html';
import { answerSpan, renderAnswer, type Reading } from './reading';

const { signedAt, role, printedName, imagePng } = fields.signatures;

/** `Oct 6, 2026 14:05 UTC-05:00` */
export function formatInFull(instant: Instant): string {
  return `${formatDateTime(instant)} ${formatOffset(instant)}`;
}

export function isEditedAfter(signature: Row<'signatures'>, { chart }: Reading): boolean {
  return Date.parse(chart.contentEditedAt ?? '') > Date.parse(signature.signedAt ?? '');
}

function renderSignature(row: Row<'signatures'>, reading: Reading): Html {
  const placed = [signedAt, role, printedName, imagePng];
  return html`<figure>
    <div class="pcr-ink">${renderAnswer(imagePng, row, reading) ?? 'No image is stored'}</div>
    <figcaption>
      <div>
        <strong>${renderAnswer(printedName, row, reading)}</strong> ·
        ${renderAnswer(role, row, reading)}
      </div>
      ${row.signedAt && html`<div>Signed ${answerSpan(signedAt, formatInFull(row.signedAt))}</div>`}
      ${renderOtherAnswers(fieldsIn('signatures'), placed, row, reading)}
      ${isEditedAfter(row, reading) && html`<div class="pcr-caution">Edited after signing</div>`}
    </figcaption>
  </figure>`;
}

export function renderSignatures(reading: Reading): Content {
  const rows = rowsInTimeOrder(reading.chart, 'signatures');
  if (rows.length === 0) return html`<p class="pcr-note">Nobody has signed.</p>`;
  return html`<div class="pcr-signatures">
    ${rows.map((row) => renderSignature(row, reading))}
  </div>`;
}
