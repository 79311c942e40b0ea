export { SyncStatus as default } from '../sync/SyncStatus';
