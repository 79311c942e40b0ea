import {
  answerIn,
  callStartedAt,
  formatAnswer,
  formatClock,
  formatDate,
  formatOffset,
  isAnswered,
  localDate,
  type Chart,
  type Field,
  type Instant,
  type Terms,
} from '@ems/chart';
import { html, type Html } from './html';

/** A chart, with what is worked out once for all of its report. */
export interface Reading {
  chart: Chart;
  /** The chart's terms, with each crew member's certification beside the name. */
  terms: Terms;
  /** The report states this date and offset once. A time repeats them only where it differs. */
  startedAt: Instant | undefined;
}

export function readingOf(chart: Chart): Reading {
  const crew = Object.entries(chart.terms.crew ?? {}).map(([id, { label, certLevel }]) => [
    id,
    { label: certLevel ? `${label}, ${certLevel}` : label },
  ]);
  const terms = { ...chart.terms, crew: Object.fromEntries(crew) };
  return { chart, terms, startedAt: callStartedAt(chart) };
}

/** Set beside a named allergy, "No known drug allergies: No" is easily misread. */
export function labelFor(field: Field): string {
  return field.name === 'history.nkda' ? 'NKDA' : field.label;
}

export function isAnsweredIn(holder: object, field: Pick<Field, 'key'>): boolean {
  return isAnswered(answerIn(holder, field));
}

/** Every answer is written through here, so that each can be found by its field's name. */
export function answerSpan(field: Field, content: Html | string): Html {
  return html`<span class="pcr-answer" data-field="${field.name}">${content}</span>`;
}

/** Undefined when the field is not answered. */
export function renderAnswer(field: Field, holder: object, reading: Reading): Html | undefined {
  const answer = answerIn(holder, field);
  if (!isAnswered(answer)) return undefined;
  if (field.kind === 'image') return answerSpan(field, renderImage(field, String(answer)));
  if (field.kind === 'instant' && typeof answer === 'string') {
    return answerSpan(field, renderTime(answer, reading));
  }
  return answerSpan(field, formatAnswer(field, answer, reading.terms));
}

function renderTime(instant: Instant, { startedAt }: Reading): Html {
  const changes = [
    (!startedAt || localDate(instant) !== localDate(startedAt)) && formatDate(instant),
    (!startedAt || formatOffset(instant) !== formatOffset(startedAt)) && formatOffset(instant),
  ].filter(Boolean);
  const note = changes.map((change) => html` <small class="pcr-when">${change}</small>`);
  return html`<time datetime="${instant}">${formatClock(instant)}${note}</time>`;
}

const base64Png = /^iVBORw0KGgo[A-Za-z0-9+/]*={0,2}$/;

function renderImage(field: Field, data: string): Html | string {
  if (!base64Png.test(data)) return 'The stored image cannot be shown';
  return html`<img alt="${field.label}" src="data:image/png;base64,${data}" />`;
}
