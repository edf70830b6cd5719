import type { Feature, FeatureHost } from '../outputs/feature';

export type BackupPort = object;

export const backupReducer = (state: null = null) => state;

export const createBackup = (_host: FeatureHost, _port: BackupPort): Feature => ({});
