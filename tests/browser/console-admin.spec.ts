import { expect, test } from './console-page';
import { demoCredentials } from './support/fixtures';

const deviceId = 'ab12cd34-0000-4000-8000-000000000001';

async function itemOnTablets(server, code: string) {
  const { items } = await (await server.api('medic')).get('/lists?since=0');
  return items.find((item) => item.code === code);
}

async function signInOnTablet(server, account) {
  const reply = await fetch(`${server.url}/auth/sign-in`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...demoCredentials(account), deviceId }),
  });
  return reply.status;
}

test('an item is added, edited, deactivated and reactivated', async ({ desk, page, server }) => {
  await desk.open('admin', '/lists/medication');
  await desk.button('Add medication').click();
  await desk.button('Save').click();
  await expect(page.getByText('Fill this in')).toBeVisible();
  await desk.field('Name').fill('Fictizine');
  await desk.field('Synonyms').pressSequentially('Madeupol,FZ');
  await desk.field('Given by crew').check();
  await desk.field('Standard').selectOption('RxNorm');
  await desk.field('Standard code').fill('not-real');
  await desk.button('Save').click();
  await expect(desk.rows('Medications')).toHaveText([/Fictizine.*Madeupol, FZ.*Given by crew/]);

  await desk.button('Edit Fictizine').click();
  await desk.field('Name').fill('Fictizine XR');
  await page.keyboard.press('Enter');
  await expect(desk.button('Edit Fictizine XR')).toBeFocused();
  await desk.button('Deactivate Fictizine XR').click();
  await expect(desk.rows('Medications')).toHaveText([/Inactive/]);
  expect(await itemOnTablets(server, 'FICTIZINE')).toMatchObject({
    label: 'Fictizine XR',
    active: false,
    synonyms: ['Madeupol', 'FZ'],
    uses: ['given'],
    standard: { system: 'RxNorm', code: 'not-real' },
  });

  await desk.button('Reactivate Fictizine XR').click();
  await expect(desk.rows('Medications')).toHaveText([/Active/]);
  expect(await itemOnTablets(server, 'FICTIZINE')).toMatchObject({ active: true });
});

test('a disposition needs a meaning and an unused code', async ({ desk, page, server }) => {
  await desk.open('admin', '/lists');
  await page.getByRole('tab', { name: 'Dispositions' }).click();
  await desk.button('Add disposition').click();
  await desk.field('Name').fill('Lift only');
  await desk.field('Code').fill('TRANSPORTED');
  await desk.button('Save').click();
  await expect(page.getByText('Choose one')).toHaveCount(3);

  const answers = { 'meet a patient': 'Yes', 'give care': 'No', transport: 'No' };
  for (const [name, answer] of Object.entries(answers)) {
    await page.getByRole('radiogroup', { name }).getByLabel(answer).check();
  }
  await desk.button('Save').click();
  await expect(page.getByText('already has an item with that code')).toBeVisible();
  await desk.field('Code').fill('LIFT_ONLY');
  await desk.button('Save').click();

  await expect(desk.rows('Dispositions')).toHaveText([/Lift only.*Patient contact/]);
  const { meaning } = await itemOnTablets(server, 'LIFT_ONLY');
  expect(meaning).toEqual({ patientContact: true, care: false, transport: false });
});

test('a change that fails is shown, and what was typed stays', async ({ desk, page, server }) => {
  await desk.open('admin', '/lists/condition');
  await expect(desk.button('Deactivate Hypertension')).toBeVisible();
  await server.kill();
  await desk.button('Deactivate Hypertension').click();
  await expect(page.getByText('The item was not changed')).toBeInViewport();

  await desk.button('Add condition').click();
  await desk.field('Name').fill('Fictitis');
  await desk.button('Save').click();
  await expect(page.getByRole('dialog')).toContainText('The server cannot be reached');
  await server.start();
  await desk.button('Save').click();
  await expect(desk.rows('Conditions')).toHaveText([/Fictitis/]);
});

for (const name of ['Ravi Mockford', 'tablet AB12CD34']) {
  test(`revoking ${name} stops sign-in until it is restored`, async ({ desk, page, server }) => {
    expect(await signInOnTablet(server, 'emt')).toBe(200);
    await desk.open('admin', '/access');
    await desk.button(`Revoke ${name}`).click();
    await expect(desk.button('Revoke Alex Demoson')).toHaveCount(0);
    await desk.button('Revoke').click();
    await expect(page.getByRole('row').filter({ hasText: 'Revoked' })).toHaveCount(1);
    expect(await signInOnTablet(server, 'emt')).toBe(401);

    await desk.button(`Restore ${name}`).click();
    await expect(desk.button(`Revoke ${name}`)).toBeVisible();
    expect(await signInOnTablet(server, 'emt')).toBe(200);
  });
}

test('the audit trail tells who read a chart, once for each reading', async ({
  desk,
  page,
  server,
  upload,
}) => {
  const chart = await upload();
  const other = await upload({ incidentNumber: '26-other' });
  const reviewer = await server.api('reviewer');
  for (const { id } of [chart, other]) await reviewer.get(`/charts/${id}`);

  await desk.open('admin', `/charts/${chart.id}`);
  await expect(desk.report()).toBeVisible();
  await page.evaluate(() => {
    for (const name of ['visibilitychange', 'offline', 'online']) dispatchEvent(new Event(name));
  });
  await desk.link('Who read this').click();

  await expect(desk.rows('Audit trail')).toHaveText([
    /Read a chart.*Alex Demoson.*26-009001/,
    /Read a chart.*Robin Sampleby.*26-009001/,
  ]);
  await expect(desk.field('Chart')).toHaveValue('26-009001');
});

test('the audit trail is searched by action, user, tablet, chart and date', async ({
  desk,
  page,
  server,
  upload,
}) => {
  const rows = desk.rows('Audit trail');
  await upload({ incidentNumber: '26-first' });
  await upload({ incidentNumber: '26-second' });
  await signInOnTablet(server, 'emt');
  await desk.open('admin', '/audit');

  await desk.field('Action').selectOption('Signed in');
  await expect(rows).toHaveText([/Alex Demoson/, /Ravi Mockford/, /Dana Testwell/]);
  await desk.field('User').selectOption('Dana Testwell');
  await page.reload();
  await expect(rows).toHaveText([/Signed in.*Dana Testwell/]);

  await desk.button('Clear filters').click();
  await desk.field('Tablet').selectOption('AB12CD34');
  await expect(rows).toHaveText([/Ravi Mockford.*AB12CD34/]);

  await desk.button('Clear filters').click();
  await desk.field('Chart').fill('second');
  await page.getByRole('option', { name: '26-second' }).click();
  await expect(rows).toHaveText([/Uploaded a chart.*26-second/]);

  const recordedAt = await rows.locator('td').first().innerText();
  const day = await page.evaluate((text) => new Date(text).toLocaleDateString('sv'), recordedAt);
  await desk.field('To').fill('2020-01-01');
  await expect(page.getByText('Nothing recorded matches')).toBeVisible();
  await desk.field('From').fill(day);
  await expect(page.getByText('Must not be before From')).toBeVisible();
  await desk.field('To').fill(day);
  await expect(rows).toHaveText([/26-second/]);
});
