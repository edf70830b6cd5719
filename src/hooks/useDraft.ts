import equal from 'fast-deep-equal';
import { useState } from 'react';

import type { Command } from '../utils/engine/commands';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

/** An editor's working copy. It closes the editor once saved, and asks before a change is thrown away. */
export function useDraft<Draft extends object>(create: () => Draft, startsEdited = false) {
  const { submit, errors, refuse, clearErrors } = useSubmit();
  const [original] = useState(create);
  const [draft, setDraft] = useState(original);
  const { discarding, leave } = useLeaveGuard(startsEdited || !equal(draft, original));

  return {
    draft,
    errors,
    refuse,
    change(fields: Partial<Draft>, ...mended: string[]) {
      setDraft((old) => ({ ...old, ...fields }));
      clearErrors('form', ...Object.keys(fields), ...mended);
    },
    async finish(command: Command, exit?: () => void) {
      if (await submit(command)) leave(exit);
    },
    discarding,
  };
}
