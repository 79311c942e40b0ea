export * from './local-auth-service';
export * from './lone-tablet';
export * from './memory-secrets';
export * from './node-database';
export * from './seeded-random';
export * from './test-tablet';
export * from './virtual-clock';
export * from './sql-contract';
