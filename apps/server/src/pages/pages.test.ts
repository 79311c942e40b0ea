import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { startServer, tempFolder } from '../testing/jest-server';

async function withBuilds() {
  const root = tempFolder();
  const files = {
    'app/index.html': 'tablet page',
    'app/sw.js': 'worker',
    'app/_expo/static/js/entry-0123abcd.js': 'plain script',
    'app/_expo/static/js/entry-0123abcd.js.gz': gzipSync('plain script'),
    'console/index.html': 'console page',
    'console/assets/index-Ab12Cd34.js': 'console script',
    'private.txt': 'outside the builds',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), content);
  }
  const { server, medic } = await startServer({
    webBuilds: { app: join(root, 'app'), console: join(root, 'console') },
  });
  return { server, medic, browser: server.stranger.with({ 'accept-encoding': 'br, gzip' }) };
}

test.each([
  ['/app/', 'tablet page', 'no-cache'],
  ['/app/chart/123?section=a.b', 'tablet page', 'no-cache'],
  ['/app/sw.js', 'worker', 'no-cache'],
  ['/console/charts/123', 'console page', 'no-cache'],
  ['/console/assets/index-Ab12Cd34.js', 'console script', 'max-age=31536000, immutable'],
])('%s serves the %s with %s', async (path, content, caching) => {
  const { browser } = await withBuilds();
  const { status, body, headers } = await browser.get(path);
  expect([status, body, headers.get('cache-control')]).toEqual([200, content, caching]);
});

test('a compressed file goes to those who accept it', async () => {
  const { server, browser } = await withBuilds();
  const path = '/app/_expo/static/js/entry-0123abcd.js';
  expect(Object.fromEntries((await browser.get(path)).headers)).toMatchObject({
    'content-encoding': 'gzip',
    vary: 'accept-encoding',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect((await server.stranger.get(path)).body).toBe('plain script');
});

test.each(['/app/missing.js', '/app/..%2fprivate.txt', '/app/%00.js', '/nowhere', '/%zz'])(
  '%s is refused in the usual form',
  async (path) => {
    const { browser } = await withBuilds();
    const { status, body } = await browser.get(path);
    expect([400, 404]).toContain(status);
    expect(Object.keys(body)).toEqual(['code', 'message']);
  },
);

test('an app that is not built says how to build it', async () => {
  const { server } = await startServer({ webBuilds: { app: tempFolder(), console: tempFolder() } });
  expect((await server.stranger.get('/app/')).body.message).toContain('npm run build');
});

test.each([
  ['/', undefined],
  ['/app/', "script-src 'self' 'wasm-unsafe-eval'"],
  ['/app/sign-in', "script-src 'self' 'wasm-unsafe-eval'"],
  ['/console/charts', "script-src 'self'"],
])('%s runs no inline or foreign script and cannot be framed', async (path, scripts) => {
  const { browser } = await withBuilds();
  const { headers } = await browser.get(path);
  const policy = headers.get('content-security-policy').split('; ');
  expect(policy).toEqual(expect.arrayContaining(["default-src 'none'", "frame-ancestors 'none'"]));
  expect(policy.find((directive) => directive.startsWith('script-src'))).toBe(scripts);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('data is never cached, and the home page, health and description need no sign-in', async () => {
  const { medic, browser } = await withBuilds();
  expect((await medic.get('/lists')).headers.get('cache-control')).toBe('no-store');
  expect((await browser.get('/')).body).toMatch(/href="\/app\/".*href="\/console\/"/s);
  expect((await browser.get('/health')).body).toEqual({ status: 'ok', service: 'ems-chart' });
  const upload = (await browser.get('/openapi.json')).body.paths['/charts/{id}'].post;
  expect(
    upload.requestBody.content['application/json'].schema.properties.chart.properties,
  ).toHaveProperty('incidentNumber');
  expect(upload.security).toEqual([{ bearer: [] }]);
});
