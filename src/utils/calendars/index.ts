import type { Feature, FeatureHost } from '../outputs/feature';

export type CalendarPorts = object;

export const calendarsReducer = (state: null = null) => state;

export const createCalendars = (_host: FeatureHost, _port: CalendarPorts): Feature => ({});
