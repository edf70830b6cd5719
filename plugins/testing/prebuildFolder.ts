import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Jest's global set-up: a folder for the prebuilds that the test files of one run share. */
export default function makePrebuildFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'prebuilds-'));
  process.env.SHARED_PREBUILDS = folder;
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
}
