import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { type BrowserContextOptions, chromium } from 'playwright-core';
import sirv from 'sirv';

import { PRACTICE_STORE_KEY, type PracticeState } from '../subscription/practiceStore';
import { Visitor } from './visitor';

const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

const ROOT = resolve(__dirname, '../../..');

export interface VisitOptions extends BrowserContextOptions {
  /** As a real first visit is. Otherwise the practice store already holds a subscription. */
  limited?: boolean;
  /** For what must be in place before the app's first request. */
  beforeOpening?(visitor: Visitor): Promise<void>;
}

const SUBSCRIBER: Partial<PracticeState> = { account: { paidFrom: 0, endsAt: null } };

/** A preview built with these settings in its environment. Gives its folder. */
export function exportPreview(name: string, settings: Record<string, string>): string {
  const folder = resolve(ROOT, '.cache/previews', name);
  // Metro keeps the settings of an earlier build in its cache, so this one has a cache of its own.
  const cache = mkdtempSync(join(tmpdir(), 'metro-'));
  const env = { ...process.env, ...settings, NODE_ENV: 'production', TMPDIR: cache } as const;
  try {
    execFileSync('npm', ['run', 'export:web', '--', '--output-dir', folder], {
      cwd: ROOT,
      env,
      stdio: 'pipe',
    });
  } finally {
    rmSync(cache, { recursive: true });
  }
  return folder;
}

/** Serves the exported app on localhost and opens it in the Chromium on PATH. */
export async function startPreview(folder = resolve(ROOT, 'dist')) {
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const executablePath =
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath, args: OFFLINE_FLAGS });

  return {
    /** A fresh install whose clock starts at this instant. With none, the clock is the real one. */
    async visit(time: string | null, { limited, beforeOpening, ...options }: VisitOptions = {}) {
      const localStorage = limited ? [] : [{ name: PRACTICE_STORE_KEY, value: JSON.stringify(SUBSCRIBER) }];
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        permissions: ['notifications'],
        storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
        ...options,
      });
      context.setDefaultTimeout(10_000);
      if (time) await context.clock.install({ time });
      const visitor = new Visitor(await context.newPage(), url);
      await beforeOpening?.(visitor);
      await visitor.watch();
      return visitor;
    },
    closeVisits: () => Promise.all(browser.contexts().map((context) => context.close())),
    async close() {
      await browser.close();
      server.close();
    },
  };
}
