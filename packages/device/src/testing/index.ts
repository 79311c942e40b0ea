export * from './local-auth-service';
export * from './memory-secrets';
export * from './node-database';
export * from './seeded-random';
export * from './virtual-clock';
