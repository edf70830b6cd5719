// Only the browser preview has a practice store.
export const PracticeCaption = () => null;
export const PracticeControls = () => null;
