import type { CalendarPorts } from '../calendars';

export const calendars: CalendarPorts = {};
