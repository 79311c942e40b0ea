import type { Fetch } from '@ems/device';
import { fetch } from 'expo/fetch';

/** React Native's own fetch follows redirects whatever it is told. Expo's obeys `redirect`. */
export const fetchFromServer: Fetch = (url, request) =>
  fetch(url, { ...request, credentials: 'omit' });

export const serverAddress: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
