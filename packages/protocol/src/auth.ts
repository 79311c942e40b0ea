import { certLevels } from '@ems/chart';
import { z } from 'zod';

export const roles = ['provider', 'reviewer', 'admin'] as const;
export type Role = (typeof roles)[number];

export const credentialsSchema = z.object({
  agencyCode: z.string().trim().min(1, 'Enter your agency code').max(64),
  email: z.string().trim().min(1, 'Enter your e-mail').max(254),
  password: z.string().min(1, 'Enter your password').max(1024),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInRequestSchema = credentialsSchema.extend({
  /** Made once by each tablet, so that its sessions can be told apart and ended. */
  deviceId: z.guid().optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const userSchema = z.object({
  id: z.guid(),
  agencyId: z.guid(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(roles),
  /** Missing for someone who does not treat patients. */
  certLevel: z.enum(certLevels).optional(),
});
export type User = z.infer<typeof userSchema>;

export const agencySchema = z.object({
  id: z.guid(),
  code: z.string(),
  name: z.string(),
  requiredFields: z.array(z.string()),
  listsVersion: z.int(),
  /** How long a tablet keeps a chart after uploading it. */
  retentionDays: z.int().min(1),
});
export type Agency = z.infer<typeof agencySchema>;

/** The reply to both sign-in and refresh. The access token's claims hold `sub` and `agency_id`. */
export const sessionSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
  user: userSchema,
  agency: agencySchema,
});
export type Session = z.infer<typeof sessionSchema>;

/** The body of both refresh and sign-out. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });
