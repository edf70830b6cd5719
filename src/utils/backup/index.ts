export { createBackup, type Offer, type Opening } from './backup';
export type { Made } from './backupFile';
export type { BackupPort, Files } from './port';
export { type FoundBackup, type Search, STILL_LOOKING } from './search';
export { backupReducer } from './status';
