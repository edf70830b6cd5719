import { useCallback, useRef, useState } from 'react';

import type { Command } from '../utils/engine/commands';
import type { FieldErrors } from '../utils/format/faults';
import { haptics } from './haptics';
import { useEngine } from './useApp';

const NO_ERRORS: FieldErrors = {};

/** Sends commands to the engine and keeps the reasons for a refusal. Each call tells if it was saved. */
export function useSubmit() {
  const engine = useEngine();
  const [errors, setErrors] = useState(NO_ERRORS);
  const running = useRef(new Set<string>());

  const submit = useCallback(
    async (command: Command) => {
      const key = JSON.stringify(command);
      if (running.current.has(key)) return false;
      running.current.add(key);
      const result = await engine.submit(command);
      running.current.delete(key);
      setErrors(result.ok ? NO_ERRORS : result.errors);
      if (result.ok && command.type !== 'changeSettings') haptics.arming(result.snapshot);
      return result.ok;
    },
    [engine],
  );

  return {
    errors,
    submit,
    /** For a fault that the screen finds before there is a command. */
    refuse: setErrors,
    /** These fields, or with none named all. */
    clearErrors: (...fields: string[]) =>
      setErrors((old) =>
        old === NO_ERRORS || fields.length === 0
          ? NO_ERRORS
          : Object.fromEntries(Object.entries(old).filter(([field]) => !fields.includes(field))),
      ),
  };
}

export type { Command };
export type Submit = ReturnType<typeof useSubmit>['submit'];
