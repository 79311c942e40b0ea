import { proxy } from 'valtio';

/** An installed app is updated by its store, so no build ever waits here. */
export const appUpdate: { isReady: boolean } = proxy({ isReady: false });

export function applyAppUpdate(): void {}
