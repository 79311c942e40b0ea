import { allFields, DAY_MS, toInstant } from '@ems/chart';
import { chartPageSchema } from '@ems/protocol';
import { demoChart, demoUsers, uploadAfter, uploadOf } from '../testing';
import { startServer } from '../testing/jest-server';
import { CHART_PAGE_SIZE, RARE_WORD_MATCHES } from './search';

async function withCharts(charts) {
  const { server, medic } = await startServer();
  const receipts = [];
  for (const chart of charts) receipts.push((await medic.upload(uploadOf(chart))).body);
  const reviewer = await server.signIn(demoUsers.reviewer);
  const find = async (search) => {
    const found = [];
    let after;
    do {
      const page = chartPageSchema.parse(
        (await reviewer.post('/api/charts/search', { ...search, after })).body,
      );
      expect(page.charts.length).toBeLessThanOrEqual(CHART_PAGE_SIZE);
      found.push(...page.charts.map((row) => row.incidentNumber));
      after = page.next;
    } while (after);
    return found;
  };
  return { medic, reviewer, receipts, find };
}

test('each word must begin a word of the number, name or complaint, whatever its case or accents', async () => {
  const { find } = await withCharts([
    demoChart({ incidentNumber: '26-0001', patient: { firstName: 'Zoë', lastName: "O'Sample" } }),
    demoChart({ incidentNumber: '26-0102', chiefComplaint: 'Fall', patient: { lastName: '例子' } }),
  ]);
  for (const text of ['zoe', 'ZOË chest', "o'samp", 'osample', '26-00', '260001'])
    expect([text, await find({ text })]).toEqual([text, ['26-0001']]);
  expect(await find({ text: '例' })).toEqual(['26-0102']);
  for (const text of ['oe', 'zoe fall', '%', '_', "' or 1=1 --", 'mowing'])
    expect([text, await find({ text })]).toEqual([text, []]);
});

test('a corrected chart is found once, by its new words only', async () => {
  const chart = demoChart();
  const { medic, receipts, find } = await withCharts([chart]);
  await medic.upload(uploadAfter(receipts[0], 2, { ...chart, chiefComplaint: 'Fall' }));
  expect([await find({ text: 'chest' }), await find({ text: 'fall sam' })]).toEqual([
    [],
    [chart.incidentNumber],
  ]);
});

test("dates are the crew's local dates, both ends included", async () => {
  const times = [
    '2026-09-01T23:59:00-11:00',
    '2026-09-02T00:01:00+14:00',
    '2026-09-03T23:59:00-11:00',
    '2026-09-04T00:01:00+14:00',
  ];
  const { find } = await withCharts(
    times.map((at) => demoChart({ incidentNumber: at, callReceivedAt: at })),
  );
  expect(await find({ from: '2026-09-02', to: '2026-09-03' })).toEqual([times[2], times[1]]);
});

test('pages run newest first with no gap or repeat, for common words and for rare ones', async () => {
  const charts = Array.from({ length: RARE_WORD_MATCHES + 20 }, (_, n) =>
    demoChart({
      // Three calls share each moment, and their ids decide their order.
      id: `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`,
      callReceivedAt: toInstant(Date.UTC(2025, 0, 1) + Math.floor(n / 3) * DAY_MS, 0),
      incidentNumber: `N${n}`,
      chiefComplaint: n % 8 === 0 ? 'Chest injury' : 'Chest pain',
    }),
  );
  const { find } = await withCharts(charts);
  const newestFirst = charts.map((chart) => chart.incidentNumber).reverse();
  expect(await find({})).toEqual(newestFirst);
  expect(await find({ text: 'chest' })).toEqual(newestFirst);
  expect(await find({ text: 'chest inj' })).toEqual(
    newestFirst.filter((number) => number.slice(1) % 8 === 0),
  );
}, 60_000);

test('a made-up page marker is refused', async () => {
  const { reviewer } = await withCharts([]);
  expect((await reviewer.post('/api/charts/search', { after: "1'--" })).body.code).toBe(
    'malformed',
  );
});

test.each([
  '<img src=x onerror=alert(1)>',
  `"'); drop table charts; --`,
  '%_\\ ${1} {{2}} \u2028',
  'a\0b \ud83d 🚑',
])('%j in every text field stays text', async (text) => {
  const chart = demoChart();
  for (const { group, key } of allFields.filter((field) => field.kind === 'text'))
    [group ? chart[group] : chart].flat()[0][key] = text;
  const { reviewer, find } = await withCharts([chart]);
  const { headers, body } = await reviewer.get(`/api/charts/${chart.id}`);
  expect({ ...body.chart, history: body.history }).toEqual(chart);
  expect(headers.get('content-type')).toContain('application/json');
  expect(await find({ text })).toEqual([text]);
});
