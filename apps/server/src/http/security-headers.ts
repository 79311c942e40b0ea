import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

/** A content security policy that allows nothing but what is listed. */
export function policyAllowing(...directives: string[]): string {
  const closed = ['default-src', 'base-uri', 'frame-ancestors'].map((name) => `${name} 'none'`);
  return [...closed, "form-action 'self'", ...directives].join('; ');
}

/** The headers that suit data. Pages replace the policy, and static files the caching. */
export function addSecurityHeaders(app: FastifyInstance): void {
  app.register(helmet, {
    contentSecurityPolicy: false,
    frameguard: { action: 'deny' },
    // The agency's other sites under this name are not ours to force onto HTTPS.
    hsts: { includeSubDomains: false },
  });
  const headers = { 'content-security-policy': policyAllowing(), 'cache-control': 'no-store' };
  app.addHook('onRequest', (_request, reply, done) => {
    for (const [name, value] of Object.entries(headers)) reply.raw.setHeader(name, value);
    done();
  });
}
