import type { Cloud, LocalFolder } from '../../../plugins/cloud-backup';
import type { OpenInMemory } from '../storage/database';

export interface PickedFile {
  /** In bytes, if it is known without reading the file. */
  size: number | null;
  read(): Promise<Uint8Array>;
}

/** The user's own way to move a backup. */
export interface Files {
  /** Hands it to the share sheet or the browser. Neither says whether it was kept. */
  save(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes it to a folder that the user picks, and reads it back. False if they picked none. */
  saveToFolder(name: string, bytes: Uint8Array): Promise<boolean>;
  /** Null if the user chose none. */
  pick(): Promise<PickedFile | null>;
  /** Deletes the copies that saving and picking left in the app's cache. */
  tidy(): Promise<void>;
}

/** All that backups need from a phone. */
export interface BackupPort {
  /** Null in a browser, and in a build without the native module. */
  cloud: Cloud | null;
  localFolder: LocalFolder;
  files: Files;
  openInMemory: OpenInMemory;
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  randomId(): string;
  /** Gives the way to call it off. */
  after(milliseconds: number, work: () => void): () => void;
}
