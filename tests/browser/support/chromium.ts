import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const TABLET_VIEWPORT = { width: 1180, height: 820 };

function findChromium(): string {
  const setting = process.env.CHROMIUM_PATH;
  const names = setting ? [setting] : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (path) return path;
  throw new Error(
    `The browser tests need Chromium, and ${names.join(' or ')} was not found. ` +
      'Install it, or set CHROMIUM_PATH to its program.',
  );
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
} satisfies LaunchOptions;
