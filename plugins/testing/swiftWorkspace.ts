import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { homedir, tmpdir } from 'node:os';
import { join } from 'node:path';

const installedRoot = join(
  process.env.XDG_CACHE_HOME || join(homedir(), '.cache'),
  'wake-time-planner/swift',
);

// The compiler needs /proc. Mounted in a private namespace, it is gone when the command ends.
const ENTER_ROOT = `root=$1 dir=$2; shift 2
  mount -t proc proc "$root/proc" && exec chroot "$root" env -C "$dir" TMPDIR=/tmp HOME="$dir" "$@"`;

/** A scratch copy of the Swift sources, beside `swiftc` from PATH or else from .ci/install-swift. */
export function swiftWorkspace(sources: string) {
  const onPath = !spawnSync('swiftc', ['--version']).error;
  if (!onPath && !existsSync(join(installedRoot, '.installed')))
    throw new Error('No Swift compiler: put swiftc on PATH, or run .ci/install-swift as root.');

  const dir = mkdtempSync(join(onPath ? tmpdir() : join(installedRoot, 'tmp'), 'swift-'));
  cpSync(sources, dir, { recursive: true });
  const prefix = onPath
    ? []
    : ['unshare', '--mount', 'sh', '-c', ENTER_ROOT, 'sh', installedRoot, dir.slice(installedRoot.length)];

  return {
    run(command: string[], input?: string): string {
      const result = spawnSync('env', [...prefix, ...command], {
        cwd: dir,
        input,
        encoding: 'utf8',
        maxBuffer: Infinity,
      });
      if (result.status !== 0) throw new Error(`${command[0]} failed:\n${result.error ?? result.stderr}`);
      return result.stdout;
    },
    remove: () => rmSync(dir, { recursive: true, force: true }),
  };
}
