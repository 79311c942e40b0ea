import { serverOrigin } from './address';

test.each([
  [' Charts.Example.org ', 'https://charts.example.org'],
  ['HTTPS://charts.example.org:8443/app/?x=1', 'https://charts.example.org:8443'],
  ['localhost:8080/', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('%j is understood as %s', (typed, origin) => {
  expect(serverOrigin(typed)).toBe(origin);
});

test.each([
  'http://charts.example.org',
  'http://localhost.example.org',
  'http://127.0.0.1.example.org',
])('%s is refused, since it is neither encrypted nor on this machine', (typed) =>
  expect(() => serverOrigin(typed)).toThrow('https://'),
);

test.each(['', 'two words', 'ftp://example.org', 'http://localhost@example.org'])(
  '%j is refused as not an address',
  (typed) => expect(() => serverOrigin(typed)).toThrow('Enter an address'),
);
