export const CalendarNotes = () => null;
