import { Refusal } from '../refusal';

const loopbackHost = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const addressParts = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/i;

/**
 * The server's origin, from what someone typed or pasted: a bare name, or the address of any of
 * its pages. React Native's URL accepts almost anything, so the parts are matched here.
 */
export function serverOrigin(typed: string): string {
  const [, scheme, typedHost, port = ''] = addressParts.exec(typed.trim()) ?? [];
  if (typedHost === undefined) throw new Refusal('Enter an address such as charts.example.org');
  const host = typedHost.toLowerCase();
  const isLoopback = loopbackHost.test(host);
  const protocol = scheme?.toLowerCase() ?? (isLoopback ? 'http' : 'https');
  if (protocol === 'http' && !isLoopback) {
    throw new Refusal('The address must begin with https://, so that charts travel encrypted');
  }
  return `${protocol}://${host}${port}`;
}
