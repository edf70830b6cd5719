export const BackupRow = () => null;
