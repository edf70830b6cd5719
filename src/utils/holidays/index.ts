export * from './choice';
export { holidaysIn } from './holidaysIn';
export * from './regions';
export { type Language, LAST_DAY, LAST_YEAR } from './table';
