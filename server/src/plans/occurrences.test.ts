import { expect, test } from 'vitest';
import { getDueTime, getNextDueDate } from './occurrences';

function listRunTimes(schedule, startTime: string, count: number) {
  const runTimes: string[] = [];
  let dueDate: string | null = null;
  while (runTimes.length < count) {
    dueDate = getNextDueDate(schedule, new Date(startTime), dueDate);
    runTimes.push(getDueTime(schedule, dueDate).toISOString());
  }
  return runTimes;
}

test.each([
  [
    'a short month',
    'monthly',
    31,
    'America/Lima',
    '2027-02-01',
    ['2027-02-28T14', '2027-03-31T14'],
  ],
  [
    'a leap year',
    'monthly',
    30,
    'America/Lima',
    '2028-02-01',
    ['2028-02-29T14', '2028-03-30T14'],
  ],
  [
    'the start of daylight saving',
    'weekly',
    7,
    'Europe/Madrid',
    '2027-03-20',
    ['2027-03-21T08', '2027-03-28T07'],
  ],
  [
    'the end of daylight saving',
    'weekly',
    7,
    'Europe/Madrid',
    '2027-10-20',
    ['2027-10-24T07', '2027-10-31T08'],
  ],
  [
    'a zone whose date is ahead of UTC',
    'monthly',
    1,
    'Pacific/Auckland',
    '2027-12-15',
    ['2027-12-31T20', '2028-01-31T20'],
  ],
  [
    'a day whose time has not come',
    'weekly',
    1,
    'UTC',
    '2027-01-04T08:59Z',
    ['2027-01-04T09', '2027-01-11T09'],
  ],
  [
    'a day whose time has passed',
    'weekly',
    1,
    'UTC',
    '2027-01-04T09:00Z',
    ['2027-01-11T09', '2027-01-18T09'],
  ],
])(
  'schedules across %s',
  (_name, frequency, day, timeZone, startTime, expectedHours) => {
    expect(listRunTimes({ frequency, day, timeZone }, startTime, 2)).toEqual(
      expectedHours.map(hour => `${hour}:00:00.000Z`),
    );
  },
);
