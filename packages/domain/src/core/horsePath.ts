/** Railside's mark, a horse's head, on a 64 by 64 grid. The app's icons are drawn from it too. */
export const HORSE_PATH =
  'M26 3L33 11C49 12 59 28 58 58Q58 60 56 60H25Q22.5 60 23.3 57.6C25.5 51 32.5 46 33 35.5' +
  'C30.5 38.5 26.5 39 23.5 38.2L16.5 44Q14 46 11 44.5L7.5 42.5Q4.5 40.5 6 37.3L16 19.5' +
  'C18 16 21 13.5 24.5 12.3ZM22 21.5a2 2 0 1 0 0 4a2 2 0 1 0 0-4Z';
