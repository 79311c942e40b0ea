import type { Fetch } from '@ems/device';

/** The browser's cache is not encrypted, and the console's cookie is not the tablet's to send. */
export const fetchFromServer: Fetch = (url, request) =>
  fetch(url, { ...request, cache: 'no-store', credentials: 'omit' });

export const serverAddress: string | undefined = location.origin;
