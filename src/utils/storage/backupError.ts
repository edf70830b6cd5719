/** Why a file cannot be restored. */
export type BackupFault =
  | 'empty'
  | 'tooLarge'
  | 'foreign'
  | 'cutShort'
  | 'damaged'
  | 'newer'
  | 'unexpectedTables'
  | 'unexpectedValues'
  | 'notSetUp';

export class BackupError extends Error {
  constructor(
    readonly fault: BackupFault,
    cause?: unknown,
  ) {
    super(`The backup cannot be used: ${fault}`, { cause });
  }
}

export const failingAs = (fault: BackupFault) => (error: unknown) => {
  throw error instanceof BackupError ? error : new BackupError(fault, error);
};
