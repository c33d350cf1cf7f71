export { bookableRange, daysOffTouched, freeSlots, type SlotSearch } from './search.ts';
export * from './weekly.ts';
