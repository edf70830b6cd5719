import type { Messages } from '@lingui/core';

/** A compiled message is a list of texts and placeholders. A plural's third part has a list for each of its forms. */
type Part = string | [name: string, type?: string, forms?: Record<string, Part[] | number | undefined>];

const WORD = /[a-z]{2,}/g;

function stretch(part: Part): Part {
  if (typeof part === 'string')
    return part.replace(WORD, (word) => word + 'ö'.repeat(Math.ceil(word.length / 2)));
  const [name, type, forms] = part;
  if (typeof forms !== 'object') return part;
  const each = Object.entries(forms).map(([form, parts]) => [
    form,
    Array.isArray(parts) ? parts.map(stretch) : parts,
  ]);
  return [name, type, Object.fromEntries(each) as typeof forms];
}

/** Date patterns have ids of their own, and stay as they are. */
export const stretched = (messages: Messages) =>
  Object.fromEntries(
    Object.entries(messages as Record<string, Part[]>).map(([id, parts]) => [
      id,
      id.startsWith('date.') ? parts : parts.map(stretch),
    ]),
  ) as Messages;
