// SVG path data of Orilla's mark, in a square of 48 units.

export const SUN_PATH = 'M9 27a15 15 0 0 1 30 0z';
export const SHORE_PATH =
  'M3 33q5.25-3.5 10.5 0t10.5 0 10.5 0 10.5 0M13.5 40q5.25 3.5 10.5 0t10.5 0';
