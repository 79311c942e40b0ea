import { refreshRequestSchema, sessionSchema, signInRequestSchema } from '@ems/protocol';
import { noContent, type Api } from '../http/api';
import type { Services } from '../services';
import type { PasswordCheck } from './password-check';
import { issueTokens, refresh } from './refresh';
import { signOut, startSession } from './sessions';

export function tabletSessionRoutes(
  api: Api,
  services: Services,
  checkPassword: PasswordCheck,
): void {
  const config = { allow: 'anyone' } as const;
  const response = { 200: sessionSchema };

  api.post(
    '/auth/sign-in',
    { config, schema: { summary: 'Sign in', body: signInRequestSchema, response } },
    async ({ body, ip }) => {
      const deviceId = body.deviceId?.toLowerCase() ?? null;
      const user = await checkPassword({ ...body, deviceId, address: ip });
      return issueTokens(services, await startSession(services, user, deviceId), 1);
    },
  );

  api.post(
    '/auth/refresh',
    { config, schema: { summary: 'Get new tokens', body: refreshRequestSchema, response } },
    ({ body }) => refresh(services, body.refreshToken),
  );

  api.post(
    '/auth/sign-out',
    {
      config,
      schema: { summary: 'Sign out', body: refreshRequestSchema, response: { 204: noContent } },
    },
    async ({ body }, reply) => {
      await signOut(services, await services.tokens.read('refresh', body.refreshToken));
      return reply.code(204).send();
    },
  );
}
