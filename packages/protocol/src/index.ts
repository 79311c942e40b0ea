export * from './access';
export * from './audit';
export * from './auth';
export * from './console';
export * from './lists';
export * from './problems';
export * from './receipts';
export * from './uploads';
