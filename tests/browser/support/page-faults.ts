import type { BrowserContext } from '@playwright/test';

/** Adds every uncaught error and content security policy violation in a browser to `faults`. */
export async function watchPageFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (fault) => faults.push(fault.error().stack || fault.error().message));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  // A violation that the page catches, such as a probe for eval, is otherwise not always logged.
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI, sourceFile }) =>
      console.error(`Content Security Policy: ${violatedDirective} ${blockedURI} in ${sourceFile}`),
    );
  });
}
