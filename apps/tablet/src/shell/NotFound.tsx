import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export function NotFound(): ReactNode {
  return <Redirect href="/" />;
}
