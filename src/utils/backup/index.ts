export { createBackup, type Saving } from './backup';
export type { Made } from './backupFile';
export type { Losses } from './losses';
export type { BackupPort, Files } from './port';
export { REPLACED_DAYS, type ReplacedCopy } from './replaced';
export type { Offer, Opening, Replacing } from './restoring';
export { type FoundBackup, type Search, STILL_LOOKING } from './search';
export { backupReducer } from './status';
