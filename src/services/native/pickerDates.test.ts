import { formatPickerDate, parsePickerDates } from './pickerDates';

test('converts a calendar date to local noon', () => {
  expect(parsePickerDates({ value: '2000-01-01' }).value).toEqual(
    new Date(2000, 0, 1, 12),
  );
});

test.each([0, 23])('keeps the local day of a date picked at hour %i', hour => {
  expect(formatPickerDate(new Date(2000, 0, 1, hour))).toBe('2000-01-01');
});

test('includes maximumDate in the range', () => {
  const { value, maximumDate } = parsePickerDates({
    value: '2009-01-08',
    maximumDate: '2009-01-08',
  });

  expect(value.getTime()).toBeLessThan(maximumDate.getTime());
});
