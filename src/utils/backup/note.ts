// What this phone knows of its own backups. It is kept outside the database, so that no restore carries it.
import * as v from 'valibot';

import type { Cloud } from '../../../plugins/cloud-backup';

const NoteSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    installation: v.string(),
    /** How many backups it has made since they were last removed. */
    count: v.number(),
    /** Null while backup is off. */
    last: v.nullable(v.object({ name: v.string(), size: v.number(), digest: v.string(), at: v.number() })),
  }),
);

export type Note = v.InferOutput<typeof NoteSchema>;

/** A note that is lost or damaged begins a new installation, which leaves the old one's backups alone. */
export function createNotebook(cloud: Cloud, randomId: () => string) {
  let note: Note | undefined;
  const blank = (): Note => ({ installation: randomId(), count: 0, last: null });

  async function read(): Promise<Note> {
    if (note) return note;
    const stored = v.safeParse(NoteSchema, await cloud.readNote());
    return (note ??= stored.success ? stored.output : blank());
  }

  async function write(change: Partial<Note>) {
    const changed = { ...(await read()), ...change };
    await cloud.writeNote(JSON.stringify(changed));
    note = changed;
  }

  return { read, write, beginAfresh: () => write(blank()) };
}
