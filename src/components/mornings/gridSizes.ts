/** A week has to fit across the screen. A screen reader gets the whole of each morning instead. */
export const MAX_TEXT_SCALE = 1.15;

/** Half the space between two dates. */
export const CELL_MARGIN = 1;

/** The band lies under the dates, this far above the next week. */
export const BAND = { height: 18, bottom: 5 };
