import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';

const prefix = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), 'wake-time-planner/kotlin');

/** Android 8 has Java 8's library, and the app is built with Kotlin 2.1. */
export const KOTLIN_LIMITS = [
  '-Xjdk-release=8',
  '-language-version',
  '2.1',
  '-api-version',
  '2.1',
  '-Werror',
];

/** Runs the tools of .ci/install-kotlin in a folder. */
export const kotlinTools =
  (cwd: string) => (tool: 'kotlinc' | 'java' | 'ktlint', args: string[], input?: string) => {
    if (!existsSync(join(prefix, 'bin', tool)))
      throw new Error(`${tool} is missing. Run .ci/install-kotlin.`);
    const env = { ...process.env, CONDA_PREFIX: prefix, JAVA_HOME: join(prefix, 'lib/jvm') };
    const result = spawnSync(join(prefix, 'bin', tool), args, {
      cwd,
      env,
      input,
      encoding: 'utf8',
      maxBuffer: Infinity,
    });
    if (result.status !== 0) throw new Error(`${tool} failed:\n${result.stdout}${result.stderr}`);
    return result.stdout;
  };
