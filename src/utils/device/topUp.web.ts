/** A closed tab runs nothing, and an open one plans again every minute. */
export function defineTopUp() {}
