import { createHash, randomUUID } from 'node:crypto';

import type { Cloud, CloudErrorCode, CloudFile, LocalFolder, Upload } from '../../../../plugins/cloud-backup';
import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import type { BackupPort } from '../../backup';
import { SqliteDisk } from '../sqlite';
import type { Step } from './step';

type Folder = Map<string, Uint8Array>;

const refusal = (code: CloudErrorCode) => Object.assign(new Error(code), { code });

/** A phone's backup folder, the account behind it, and its file dialogs. They behave as we believe phones do. */
export class FakeCloud {
  /** What the account's servers hold. Two phones that are given the same map share an account. */
  account: Folder = new Map();
  /** The backup folder on this phone. */
  folder: Folder = new Map();
  note: string | null = null;
  /** The folder that no backup carries. */
  readonly local: Folder = new Map();
  isSignedOut = false;
  isOffline = false;
  isAccountFull = false;
  isPhoneFull = false;
  /** iCloud has not heard from its servers yet. It may know that, or believe its empty listing complete. */
  gathering: 'unfinished' | 'seemsFinished' | null = null;
  /** While this is set, calls to the cloud wait for it. */
  delay: Promise<void> | null = null;
  /** The name of each call to the cloud, and when each backup was written. */
  readonly calls: string[] = [];
  readonly writtenAt: number[] = [];
  /** What the share sheet was given, and what the picker will give. */
  readonly saved: { name: string; bytes: Uint8Array }[] = [];
  picked: Uint8Array | null = null;
  /** What the user will choose in the folder picker. Null if they cancel it. */
  pickedFolder: Folder | null = new Map();
  private timers = new Set<{ at: number; work(): void }>();
  private readonly removed = new Set<string>();

  constructor(readonly system: FakeSystem) {}

  /** The system uploads, which it does when it likes and without the app. */
  sync() {
    if (this.isOffline || this.isSignedOut) return;
    // Android copies the folder in place of its one copy, unless it is empty.
    if (this.system.make === 'android' && this.folder.size > 0) this.account.clear();
    for (const name of this.removed) if (this.system.make === 'iphone') this.account.delete(name);
    this.removed.clear();
    if (!this.isAccountFull) for (const [name, bytes] of this.folder) this.account.set(name, bytes);
  }

  /** Signs in to another phone's account. Android puts its copy back as the app is installed. */
  joinAccountOf({ account }: FakeCloud) {
    this.account = account;
    if (this.system.make === 'android') this.folder = new Map(account);
  }

  /** Moves the clock on, and runs the app's timers that fall due. */
  pass(milliseconds: number) {
    this.system.now += milliseconds;
    const due = [...this.timers].filter(({ at }) => at <= this.system.now);
    for (const timer of due) if (this.timers.delete(timer)) timer.work();
  }

  private uploadOf(name: string): Upload {
    if (this.account.has(name)) return 'done';
    return this.isAccountFull ? 'full' : this.isOffline ? 'unreachable' : 'waiting';
  }

  private listed(): CloudFile[] {
    const isApple = this.system.make === 'iphone';
    const elsewhere =
      isApple && !this.gathering ? [...this.account].filter(([name]) => !this.removed.has(name)) : [];
    return [...new Map([...elsewhere, ...this.folder])].map(([name, { length: size }]) => ({
      ...{ name, size, isOnPhone: this.folder.has(name) },
      upload: isApple ? this.uploadOf(name) : null,
    }));
  }

  private needSpace() {
    if (this.isPhoneFull) throw refusal('ERR_CLOUD_NO_SPACE');
  }

  private localFolder(step: Step): LocalFolder {
    const { local } = this;
    return {
      list: () => step(() => [...local.keys()]),
      read: async (name) => (await step(() => local.get(name))) ?? Promise.reject(new Error('No such file.')),
      // As in a browser, the file is there before its bytes are.
      write: (name, bytes) =>
        step(() => {
          local.set(name, local.get(name) ?? new Uint8Array());
          this.needSpace();
          local.set(name, bytes);
        }),
      remove: (name) => step(() => void local.delete(name)),
    };
  }

  private cloud(step: Step): Cloud {
    const call = async <Result>(name: string, work: () => Result) => {
      this.calls.push(name);
      await this.delay;
      return step(() => {
        if (this.isSignedOut) throw refusal('ERR_CLOUD_SIGNED_OUT');
        return work();
      });
    };
    return {
      kind: this.system.make === 'iphone' ? 'icloud' : 'android',
      list: () => call('list', () => ({ files: this.listed(), isComplete: this.gathering !== 'unfinished' })),
      read: (name) =>
        call('read', () => {
          const bytes = this.folder.get(name) ?? (this.isOffline ? undefined : this.account.get(name));
          if (!bytes) throw new Error('The file is not available.');
          this.folder.set(name, bytes);
          return bytes;
        }),
      write: (name, bytes) =>
        call('write', () => {
          this.needSpace();
          this.folder.set(name, bytes);
          this.writtenAt.push(this.system.now);
        }),
      remove: (name) => call('remove', () => void (this.folder.delete(name), this.removed.add(name))),
      readNote: () => step(() => this.note),
      writeNote: (text) => step(() => void (this.needSpace(), (this.note = text))),
    };
  }

  /** For one life of the app's process, whose timers die with it. */
  port(step: Step): BackupPort {
    const timers = (this.timers = new Set());
    return {
      cloud: this.cloud(step),
      localFolder: this.localFolder(step),
      files: {
        save: (name, bytes) => step(() => void this.saved.push({ name, bytes })),
        saveToFolder: async (name, bytes) => {
          await this.delay;
          return step(() => (this.needSpace(), Boolean(this.pickedFolder?.set(name, bytes))));
        },
        pick: () =>
          step(() => {
            const bytes = this.picked;
            return bytes && { size: bytes.length, read: () => step(() => bytes) };
          }),
        tidy: async () => {},
      },
      openInMemory: (file) => step(() => SqliteDisk.inMemory(file, step)),
      sha256: async (bytes) => createHash('sha256').update(bytes).digest(),
      randomId: randomUUID,
      after: (milliseconds, work) => {
        const timer = { at: this.system.now + milliseconds, work };
        timers.add(timer);
        return () => void timers.delete(timer);
      },
    };
  }
}
