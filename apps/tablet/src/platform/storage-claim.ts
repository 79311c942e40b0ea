/** An installed app runs once, so it never waits for its storage. */
export const claimStorage: (onWaiting?: () => void) => Promise<void> = () => Promise.resolve();
