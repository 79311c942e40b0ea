import { allFields, slotsOf } from '@ems/chart';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ConsolePage } from './console-page';
import { expect, test, type TabletPage } from './tablet-page';

/** What the crew enters, as the console should show it, by field name. */
const shown: Record<string, string | RegExp> = {
  incidentNumber: '26-777123',
  callReceivedAt: '13:50',
  enRouteAt: '13:53',
  onSceneAt: '14:04',
  patientContactAt: '14:05',
  transportAt: '14:18',
  atDestinationAt: '14:56',
  unitId: 'Medic 12',
  crewIds: /Dana Testwell.*Ravi Mockford.*Jo Fakewood/,
  chiefComplaint: 'Crushing zebra pressure',
  narrative: 'Began while mowing the quokka paddock. <b>"Ten" & \'rising\'</b>',
  primaryImpression: 'Chest pain',
  examNotes: 'Clammy, with a wombat tattoo',
  disposition: 'Transported',
  destination: 'Fictive Regional Medical Center',
  'patient.firstName': 'Wálterio',
  'patient.lastName': 'Examplesen',
  'patient.dob': 'Mar 14, 1962',
  'patient.ageYears': '60',
  'patient.sex': 'Male',
  'patient.weightKg': '94.5 kg, estimated',
  'history.conditions': /Hypertension.*Type 2 diabetes/,
  'history.otherHistory': 'Knee rebuilt after a llama ride',
  'history.allergies': 'Penicillin',
  'history.otherAllergies': 'Latex',
  'history.unlistedAllergies': 'Rambutan peel',
  'history.homeMeds': 'Lisinopril',
  'history.otherHomeMeds': 'Snozzberry tonic',
  'vitals.takenAt': '14:06',
  'vitals.sbp': '158',
  'vitals.dbp': '94',
  'vitals.hr': '98',
  'vitals.rr': '20',
  'vitals.spo2': '89',
  'vitals.glucoseMgDl': '164',
  'vitals.gcsE': '3',
  'vitals.gcsV': '4',
  'vitals.gcsM': '5',
  'vitals.pain': '0',
  'interventions.performedAt': '14:13',
  'interventions.code': 'IV access',
  'interventions.success': 'No',
  'interventions.performerId': 'Ravi Mockford',
  'interventions.notes': 'Vein rolled like a pangolin',
  'medications.givenAt': '14:15',
  'medications.code': 'Nitroglycerin',
  'medications.dose': '0.4',
  'medications.unit': 'mg',
  'medications.route': 'subcut',
  'medications.performerId': 'Mika Trialsen',
  'signatures.signedAt': /15:1\d/,
  'signatures.role': 'Provider',
  'signatures.signerId': 'Ravi Mockford',
  'signatures.printedName': 'Ravi Mockford',
  'marks.markedAt': '15:30',
};

const typed = (name: string) => String(shown[name]);

test.use({ timezoneId: 'America/Chicago' });

async function chartEverything(tablet: TabletPage) {
  await tablet.browser.context.clock.setSystemTime('2026-10-06T15:10:00-05:00');
  await tablet.startShift();
  await tablet.browser.setOffline(true);
  await tablet.newChart(typed('incidentNumber'));
  for (const { kind, group, name, label } of allFields) {
    if (kind === 'instant' && !group) await tablet.enter(label, typed(name).replace(':', ''));
  }
  await tablet.choose('Unit', 'Medic 12');
  await tablet.choose('Crew', 'Jo Fakewood');

  await tablet.goTo('Patient');
  await tablet.box('First name').fill(typed('patient.firstName'));
  await tablet.box('Last name').fill(typed('patient.lastName'));
  await tablet.enter('Estimated age', '60');
  await tablet.enter('Date of birth', '03141962');
  await tablet.choose('Sex', 'Male');
  await tablet.enter('Weight', '94.5');
  await tablet.choose('Weight', 'Estimated');

  await tablet.goTo('Chief Complaint & Narrative');
  await tablet.box('Chief complaint').fill(typed('chiefComplaint'));
  await tablet.box('Narrative').fill(typed('narrative'));

  await tablet.goTo('Past Medical History');
  await tablet.pick('Drug allergies', 'Penicillin');
  await tablet.pick('Food and other allergies', 'Latex');
  await tablet.box('Allergies not in the lists').fill(typed('history.unlistedAllergies'));
  await tablet.pick('Conditions', 'Hypertension', 'Type 2 diabetes');
  await tablet.box('Other history').fill(typed('history.otherHistory'));
  await tablet.pick('Home medications', 'Lisinopril');
  await tablet.box('Other home medications').fill(typed('history.otherHomeMeds'));

  await tablet.goTo('Vitals');
  await tablet.tap('Add vital set');
  await tablet.enter('Time', '1406');
  await tablet.key('158949820891643450', 'Save');

  await tablet.goTo('Assessment');
  await tablet.pick('Primary impression', 'Chest pain');
  await tablet.box('Exam notes').fill(typed('examNotes'));

  await tablet.goTo('Interventions');
  await tablet.tap('Add intervention');
  await tablet.pick('Intervention', 'IV access');
  await tablet.choose('Successful', 'No');
  await tablet.enter('Time', '1413');
  await tablet.choose('Performed by', 'Ravi Mockford');
  await tablet.box('Notes').fill(typed('interventions.notes'));
  await tablet.tap('Save');

  await tablet.goTo('Medications Given');
  await tablet.tap('Add medication');
  await tablet.pick('Medication', 'Nitroglycerin');
  await tablet.key('.4');
  await tablet.choose('Unit', 'mg');
  await tablet.pick('Route', 'subcut');
  await tablet.enter('Time', '1415');
  await tablet.pick('Given by', 'Mika Trialsen');
  await tablet.tap('Save');

  await tablet.goTo('Disposition');
  await tablet.choose('Disposition', 'Transported');
  await tablet.box('Destination').fill(typed('destination'));

  await tablet.goTo('Signatures');
  await tablet.tap('Add signature');
  await tablet.choose('Crew member', 'Ravi Mockford');
  await tablet.draw();
  await tablet.tap('Save signature');
  await tablet.sign({ role: 'Witness', name: 'Nell Dummett RN' });

  // Only an idle lock leaves the chart open behind the lock screen.
  await tablet.browser.context.clock.setSystemTime('2026-10-06T15:30:00-05:00');
  await tablet.page.keyboard.press('Shift');
  await tablet.tap('Mark the time');
  await expect(tablet.text('Marked 15:30')).toBeVisible();
  await tablet.unlock();

  await tablet.markComplete();
  await tablet.browser.setOffline(false);
  await expect(tablet.heading('Uploaded (1)')).toBeVisible();
}

test('every field filled on the tablet is found in the console', async ({
  tablet,
  desk,
  server,
}) => {
  await chartEverything(tablet);
  await desk.open('reviewer');
  await desk.link(typed('incidentNumber')).click();

  for (const [name, text] of Object.entries(shown)) {
    await expect.soft(desk.answer(name).first(), name).toContainText(text);
  }
  const images = desk.report().getByRole('img');
  await expect(images).toHaveCount(2);
  for (const image of await images.all()) {
    expect(
      await image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    ).toBeGreaterThan(100);
  }

  // A newly declared field fails here until it is filled above. NKDA excludes the allergy.
  const checkedApart = ['signatures.imagePng', 'history.nkda'];
  expect([...Object.keys(shown), ...checkedApart].sort()).toEqual(
    allFields.map(({ name }) => name).sort(),
  );
  const id = new URL(desk.page.url()).pathname.split('/').at(-1);
  const { chart, history } = await (await server.api('reviewer')).get(`/charts/${id}`);
  const answered = slotsOf({ ...chart, history }).filter(({ answer }) => answer !== undefined);
  expect(new Set(answered.map(({ field }) => field.name)).size).toBe(allFields.length - 1);
});

test('NKDA, and answers that are not numbers, reach the console as they were given', async ({
  tablet,
  desk,
}) => {
  await tablet.startShift();
  await tablet.chartTransport('26-777124');
  await tablet.goTo('Past Medical History');
  await tablet.choose('Drug allergies', 'No known drug allergies');
  await tablet.choose('Home medications', 'Unknown');
  await tablet.goTo('Vitals');
  await tablet.tap(/^Time \d.*BP 158\/94/);
  await tablet.tap(/^SpO2/);
  await tablet.key('', 'Unable', 'Refused', 'Save');
  await tablet.markComplete();
  await expect(tablet.heading('Uploaded (1)')).toBeVisible();

  await desk.open('reviewer');
  await desk.link('26-777124').click();
  await expect(desk.answer('history.nkda')).toContainText('Yes');
  await expect(desk.answer('history.homeMeds')).toContainText('Unknown');
  await expect(desk.answer('vitals.spo2')).toContainText('Unable');
  await expect(desk.answer('vitals.glucoseMgDl')).toContainText('Refused');
});

async function filesHolding(folder: string, words: string[]) {
  const needles = words.flatMap((word) => [Buffer.from(word), Buffer.from(word, 'utf16le')]);
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const found = [];
  for (const entry of entries.filter((each) => each.isFile())) {
    const path = join(entry.parentPath, entry.name);
    const bytes = await readFile(path);
    if (needles.some((needle) => bytes.includes(needle))) found.push(path);
  }
  return found;
}

test('no patient text is in the browser profile, the server’s files or its log', async ({
  tablet,
  server,
}) => {
  const secrets = [
    'Examplesen',
    'zebra',
    'quokka',
    'wombat',
    'llama',
    'Rambutan',
    'Snozzberry',
    'pangolin',
    '1962-03-14',
    '26-777123',
    'Dummett',
  ];
  await chartEverything(tablet);
  // The console runs in the tablet's profile too, and searches by name.
  await tablet.page.goto(`${server.url}/console/`);
  const desk = new ConsolePage(tablet.page, server);
  await desk.signIn('reviewer');
  await tablet.page.getByRole('searchbox').fill('Examplesen');
  await desk.link(typed('incidentNumber')).click();
  await expect(desk.answer('narrative')).toContainText('quokka');
  // Shows that the search below can find text that a page leaves in the profile.
  await tablet.page.evaluate(() => localStorage.setItem('canary', 'Plaintextcanary'));

  await server.kill();
  await tablet.browser.close();
  expect(await filesHolding(tablet.browser.profile, ['Plaintextcanary'])).not.toEqual([]);
  expect(await filesHolding(tablet.browser.profile, secrets)).toEqual([]);
  expect(await readdir(server.dataFolder)).not.toEqual([]);
  expect(await filesHolding(server.dataFolder, secrets)).toEqual([]);
  expect(server.log).toContain('localhost');
  expect(secrets.filter((secret) => server.log.includes(secret))).toEqual([]);
});
