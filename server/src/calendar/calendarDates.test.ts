import { expect, test } from 'vitest';
import { getDayStart } from './calendarDates';

test.each([
  ['2026-01-01', 'Europe/Madrid', '2025-12-31T23:00'],
  ['2026-03-30', 'Europe/Madrid', '2026-03-29T22:00'],
  ['2026-01-01', 'America/Buenos_Aires', '2026-01-01T03:00'],
  // These zones change their clocks at midnight.
  ['2024-09-08', 'America/Santiago', '2024-09-08T04:00'],
  ['2024-04-07', 'America/Santiago', '2024-04-07T04:00'],
  ['2024-03-31', 'Asia/Beirut', '2024-03-30T22:00'],
])('%s starts in %s at %s UTC', (date, timeZone, expected) => {
  expect(getDayStart(date, timeZone)).toEqual(new Date(`${expected}Z`));
});
