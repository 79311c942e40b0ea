/** Milliseconds since 1970. The server reads the time through nothing else. */
export type Clock = () => number;

export function isoTime(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
