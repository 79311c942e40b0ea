import { setTimeout } from 'node:timers/promises';
import { KILL_COUNT } from './support/fixtures';
import { expect, test } from './tablet-page';

const PROMISED_MS = 1_000;

test(`${KILL_COUNT} kills of the browser during steady typing each lose under a second`, async ({
  tablet,
}) => {
  test.setTimeout(60_000 + KILL_COUNT * 30_000);
  await tablet.startShift();
  await tablet.newChart('26-000040');
  await tablet.goTo('Chief Complaint & Narrative');
  let kept = '';
  let worstLossMs = 0;

  for (let kill = 0; kill < KILL_COUNT; kill++) {
    await tablet.box('Narrative').click();
    await tablet.page.keyboard.press('Control+End');
    // The first run is the five seconds without a pause in which a debounce would never fire.
    const typingMs = kill === 0 ? 5_000 : 1_200 + ((kill * 137) % 800);
    const keystrokes: { text: string; atMs: number }[] = [];
    const killed = setTimeout(typingMs).then(() => tablet.browser.kill());
    // Typing stops only when the browser is gone.
    for (let text = kept, isAlive = true; isAlive;) {
      const letter = 'abcdefghijklmnopqrstuvw '[text.length % 24];
      text += letter;
      keystrokes.push({ text, atMs: performance.now() });
      isAlive = await tablet.page.keyboard.type(letter, { delay: 30 }).then(
        () => true,
        () => false,
      );
    }
    await killed;
    const killedAtMs = keystrokes.at(-1)!.atMs;

    await tablet.browser.reopen();
    await tablet.launch();
    await tablet.unlock();
    await tablet.chartRow('26-000040').click();
    await tablet.goTo('Chief Complaint & Narrative');
    kept = await tablet.box('Narrative').inputValue();
    expect(keystrokes.map(({ text }) => text)).toContain(kept);
    const firstLost = keystrokes.find(({ text }) => text.length > kept.length);
    worstLossMs = Math.max(worstLossMs, killedAtMs - (firstLost?.atMs ?? killedAtMs));
    expect(worstLossMs).toBeLessThan(PROMISED_MS);
  }
  console.log(`The oldest keystroke lost was ${Math.round(worstLossMs)} ms old.`);
});
