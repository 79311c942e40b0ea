export { ACCESS_TOKEN_MS } from '../access/tokens';
export { DEMO_PASSWORD, demoAgency, demoRoster, demoUnits, demoUsers } from '../demo/demo-agency';
export { credentialsOf, otherAgency, otherUnits, otherUsers } from './agencies';
export type { Answer, Client } from './client';
export { StandIn, startStandIn, type StandInOptions, type StoredVersion } from './stand-in';
export { chartWithVitals, demoChart, uploadAfter, uploadOf } from './uploads';
