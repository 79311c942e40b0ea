export {
  credentialsSchema,
  tabletName,
  type Agency,
  type Credentials,
  type User,
} from '@ems/protocol';
export type * from './commands';
export type * from './platform';
export { Refusal } from './refusal';
export { MIN_PIN_LENGTH } from './session/pin';
export type * from './state';
