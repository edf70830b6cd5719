export const CalendarsScreen = () => null;
