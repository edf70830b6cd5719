export const CalendarsRow = () => null;
