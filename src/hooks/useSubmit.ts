import { useCallback, useRef, useState } from 'react';

import type { Command } from '../utils/engine/commands';
import type { Result } from '../utils/engine/engine';
import type { FieldErrors } from '../utils/planning/types';
import { haptics } from './haptics';
import { useApp } from './useApp';

const NO_ERRORS: FieldErrors = {};

/** Sends commands to the engine and keeps the reasons for a refusal. Each call tells if it was saved. */
export function useSubmit() {
  const { engine, deleteAllData } = useApp();
  const [errors, setErrors] = useState(NO_ERRORS);
  const running = useRef(new Set<string>());

  const once = useCallback(async (key: string, run: () => Promise<Result>) => {
    if (running.current.has(key)) return null;
    running.current.add(key);
    const result = await run();
    running.current.delete(key);
    setErrors(result.ok ? NO_ERRORS : result.errors);
    return result.ok ? result.snapshot : null;
  }, []);

  const submit = useCallback(
    async (command: Command) => {
      const snapshot = await once(JSON.stringify(command), () => engine.submit(command));
      if (command.type !== 'changeSettings') haptics.arming(snapshot);
      return snapshot !== null;
    },
    [engine, once],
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
    deleteAllData: () => once('deleteAllData', deleteAllData),
  };
}

export type { Command };
export type Submit = ReturnType<typeof useSubmit>['submit'];
