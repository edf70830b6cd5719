/** Runs one call to the phone, unless the app dies first: then it never returns. */
export type Step = <T>(work: () => T | Promise<T>) => Promise<T>;
