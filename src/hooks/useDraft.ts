import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import type { Command } from '../utils/engine/commands';
import { useSubmit } from './useSubmit';

/** An editor's working copy. It closes the editor once saved, and asks before a change is thrown away. */
export function useDraft<Draft extends object>(create: () => Draft) {
  const navigation = useNavigation();
  const { submit, errors, refuse, clearErrors } = useSubmit();
  const [original] = useState(create);
  const [draft, setDraft] = useState(original);
  const [done, setDone] = useState(false);
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  usePreventRemove(!done && !equal(draft, original), ({ data }) => setHeldExit(data.action));
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  return {
    draft,
    errors,
    refuse,
    change(fields: Partial<Draft>, ...mended: string[]) {
      setDraft((old) => ({ ...old, ...fields }));
      clearErrors('form', ...Object.keys(fields), ...mended);
    },
    async finish(command: Command) {
      if (await submit(command)) setDone(true);
    },
    discarding: heldExit && {
      onConfirm: () => navigation.dispatch(heldExit),
      onCancel: () => setHeldExit(null),
    },
  };
}
