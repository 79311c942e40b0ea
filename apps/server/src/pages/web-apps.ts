import { existsSync } from 'node:fs';
import { extname, join, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';
import { policyAllowing } from '../http/security-headers';

/** The folders that hold the two built web apps. */
export interface WebBuilds {
  app: string;
  console: string;
}

export function webBuildsIn(productRoot: string): WebBuilds {
  return {
    app: join(productRoot, 'apps/tablet/dist/web'),
    console: join(productRoot, 'apps/console/dist'),
  };
}

const bothApps = [
  "connect-src 'self'",
  "font-src 'self'",
  "img-src 'self' data:",
  "manifest-src 'self'",
  // Both apps' component libraries write their styles into the page.
  "style-src 'self' 'unsafe-inline'",
];

const policies = {
  // The tablet's encrypted database is WebAssembly in a worker.
  app: policyAllowing(...bothApps, "script-src 'self' 'wasm-unsafe-eval'", "worker-src 'self'"),
  console: policyAllowing(...bothApps, "script-src 'self'"),
};

/** Where Expo and Vite put the files whose names hold a hash of their content. */
const HASHED_FILE = /^(assets|_expo[\\/]static)[\\/]/;

export function serveWebApps(app: FastifyInstance, builds: WebBuilds): void {
  for (const name of ['app', 'console'] as const) {
    app.register(async (scope) => {
      scope.get(`/${name}`, (_request, reply) => reply.redirect(`/${name}/`));
    });
    app.register(async (scope) => serveWebApp(scope, builds[name], policies[name]), {
      prefix: `/${name}/`,
    });
  }
}

function serveWebApp(scope: FastifyInstance, root: string, policy: string): void {
  scope.addHook('onRequest', async (_request, reply) => {
    reply.header('content-security-policy', policy);
  });
  scope.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isHashed = HASHED_FILE.test(relative(root, path));
      response.setHeader('cache-control', isHashed ? 'max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  scope.setNotFoundHandler((request, reply) => {
    if (!isNavigation(request)) throw new Refusal('notFound');
    if (!existsSync(join(root, 'index.html'))) {
      throw new Refusal('notFound', 'this web app is not built; run "npm run build"');
    }
    return reply.sendFile('index.html');
  });
}

/** A missing script must fail as missing, not arrive as a page. */
function isNavigation({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && extname(url.replace(/\?.*/, '')) === '';
}
