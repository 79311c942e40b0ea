import { join } from 'node:path';
import { expect, test, type TabletPage } from './tablet-page';

// Walks every screen at every size. Set EMS_SCREENSHOTS to a folder to keep a picture of each.

const sizes = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};

const LEAST_TARGET = 56;

/** Controls that are too small to hit, or that reach past the side of the screen. */
function misfits(tablet: TabletPage) {
  const controls =
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=tab]';
  return tablet.page.locator(controls).evaluateAll(
    (elements, least) =>
      elements
        .filter((element) => element.checkVisibility())
        .filter((element) => {
          const { width, height, left, right } = element.getBoundingClientRect();
          return width < least || height < least || left < 0 || right > innerWidth;
        })
        .map((element) => element.getAttribute('aria-label') ?? element.textContent),
    LEAST_TARGET,
  );
}

for (const [size, viewport] of Object.entries(sizes)) {
  test.describe(size, () => {
    test.use({ viewport, timezoneId: 'America/Chicago' });

    test('every control on every screen fits and is large enough for a glove', async ({
      tablet,
    }) => {
      test.slow();
      let count = 0;
      const look = async (name: string) => {
        expect.soft(await misfits(tablet), name).toEqual([]);
        const folder = process.env.EMS_SCREENSHOTS;
        if (!folder) return;
        const number = String(++count).padStart(2, '0');
        for (const colorScheme of ['dark', 'light'] as const) {
          await tablet.page.emulateMedia({ colorScheme });
          await tablet.page.waitForTimeout(250);
          await tablet.page.screenshot({
            path: join(folder, `${size}-${colorScheme}`, `${number}-${name}.png`),
          });
        }
      };
      const lookAt = async (name: string, landmark: string | RegExp) => {
        await expect(tablet.text(landmark).first()).toBeVisible();
        await look(name);
      };

      await tablet.launch();
      await tablet.signIn('medic', 'not the password');
      await lookAt('sign-in', 'Wrong e-mail or password');
      await tablet.signIn('medic');
      await lookAt('pin-setup', 'Choose a PIN');
      await tablet.setPin();
      await lookAt('shift-setup', 'Pick your unit first');
      await tablet.setUpShift();
      await look('empty-list');
      await tablet.chartCancelledCall('26-001038');
      await tablet.markComplete();
      await expect(tablet.heading('Uploaded (1)')).toBeVisible();
      await tablet.browser.setOffline(true);

      await tablet.tap('New Chart');
      await lookAt('new-chart', 'No name yet');
      await tablet.tap('Mark Complete');
      await lookAt('review', 'Validation Review');
      await tablet.text('Incident number is required').click();
      await lookAt('jumped', 'Call received');
      await tablet.box('Incident number').fill('26-001041');
      for (const [label, minutesAgo] of [
        ['Call received', 6],
        ['En route', 4],
        ['On scene', 1],
        ['Patient contact', 0],
      ] as const) {
        await tablet.tap(`${label}: now`);
        for (let taps = 0; taps < minutesAgo; taps++)
          await tablet.tap(`${label}: one minute earlier`);
      }
      await look('dispatch');
      await tablet.tap(/^Transport: not recorded/);
      await tablet.key('14');
      await look('time-keypad');
      await tablet.tap('Close');

      await tablet.goTo('Patient');
      await tablet.box('First name').fill('Walter');
      await tablet.box('Last name').fill('Examplesen');
      await tablet.tap(/^Date of birth/);
      await tablet.key('031419');
      await look('date-keypad');
      await tablet.key('62', 'Done');
      await tablet.choose('Sex', 'Male');
      await tablet.enter('Weight', '294');
      await lookAt('confirm-value', 'Confirm value');
      await tablet.tap('Change it');
      await tablet.key('94', 'Done');
      await look('patient');

      await tablet.goTo('Chief Complaint & Narrative');
      await tablet.box('Chief complaint').fill('Chest pressure');
      await tablet
        .box('Narrative')
        .fill(
          'Found seated on the porch, pale and sweaty. Pressure began while mowing and spreads to the left arm.',
        );
      await look('complaint');

      await tablet.goTo('Past Medical History');
      await look('history-empty');
      await tablet.pick('Conditions', 'Hypertension', 'Type 2 diabetes');
      await tablet.pick('Drug allergies', 'Penicillin');
      await tablet.tap('Add: Home medications');
      await tablet.box('Search').fill('li');
      await tablet.option('Lisinopril').click();
      await look('picker');
      await tablet.tap('Done');
      await look('history');

      await tablet.goTo('Vitals');
      await tablet.tap('Add vital set');
      await tablet.key('158949820891644568');
      await look('vitals-entry');
      await tablet.key('', 'Save');
      await tablet.addVitals('8090');
      await lookAt('vitals-error', 'Diastolic must be lower than systolic');
      await tablet.tap(/^Systolic/);
      await tablet.key('14688961895', 'Refused', 'Save');
      await lookAt('vitals', '146/88');

      await tablet.goTo('Assessment');
      await tablet.pick('Primary impression', 'Chest pain');
      await tablet.box('Exam notes').fill('Lungs clear. No edema.');
      await look('assessment');

      await tablet.goTo('Interventions');
      await tablet.tap('Add intervention');
      await tablet.pick('Intervention', 'IV access');
      await tablet.choose('Successful', 'Yes');
      await tablet.box('Notes').fill('18 ga left antecubital');
      await look('intervention-entry');
      await tablet.tap('Save');
      await lookAt('interventions', 'Successful');

      await tablet.goTo('Medications Given');
      await tablet.tap('Add medication');
      await tablet.pick('Medication', 'Nitroglycerin');
      if (size === 'phone') await tablet.enter('Dose', '.4');
      else await tablet.key('.4');
      await tablet.choose('Unit', 'mg');
      await tablet.choose('Route', 'SL');
      await look('medication-entry');
      await tablet.tap('Save');
      await lookAt('medications', '0.4 mg SL');

      await tablet.goTo('Dispatch/Times');
      await look('editor');

      await tablet.goTo('Disposition');
      await tablet.choose('Disposition', 'Transported');
      await tablet.box('Destination').fill('Fictive Regional Medical Center');
      await look('disposition');

      await tablet.goTo('Signatures');
      await tablet.tap('Add signature');
      await tablet.draw();
      await look('signature-capture');
      await tablet.tap('Save signature');
      await lookAt('signatures', /^Provider · /);

      await tablet.markComplete();
      await tablet.newChart('26-001044');
      await tablet.tap('Discard chart');
      await lookAt('discard', 'Discard this chart?');
      await tablet.tap('Keep chart');
      await tablet.leaveChart();
      await lookAt('chart-list', 'Draft (1)');
      await tablet.chartRow('26-001041').click();
      await tablet.goTo('Patient');
      await lookAt('complete-chart', 'Complete and waiting to upload');
      await tablet.leaveChart();

      await tablet.tap(/^Sync Status/);
      await lookAt('sync-status', 'Upload queue');
      await tablet.tap('Back');
      await tablet.tap('Settings');
      await lookAt('settings', /^App version/);
      await tablet.tap('Sign out');
      await lookAt('sign-out-refused', 'Unsynced charts remain');
      await tablet.tap('Back');
      await tablet.tap('Lock');
      await tablet.unlock('000000');
      await lookAt('locked', /PIN\b.+|.+\bPIN/);
      await tablet.tap('Switch user');
      await lookAt('who', 'Who is charting?');

      await tablet.browser.context.clock.setSystemTime(Date.now() + 73 * 3_600_000);
      await tablet.page.reload();
      await tablet.tap('Dana Testwell');
      await lookAt('expired', 'Emergency charting');
      await tablet.tap('Emergency charting');
      await lookAt('emergency', 'Enter password');
      await tablet.tap('Enter password');
      await lookAt('password', 'Enter your password');
    });
  });
}
