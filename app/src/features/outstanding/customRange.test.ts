import { expect, test } from 'vitest';
import { customRangeSchema } from './customRange';

test.each([
  ['0', '9999', 0, 9999],
  [' 07 ', '7', 7, 7],
  ['१५', '४५', 15, 45],
])('"%s" to "%s" is accepted', (from, to, fromDays, toDays) => {
  expect(customRangeSchema.parse({ fromDays: from, toDays: to })).toEqual({ fromDays, toDays });
});

test.each([
  ['', '5', 'fromDays'],
  ['-1', '5', 'fromDays'],
  ['1.5', '5', 'fromDays'],
  ['0', '10000', 'toDays'],
  ['10', '9', 'toDays'],
])('"%s" to "%s" has an error at %s', (fromDays, toDays, field) => {
  expect(customRangeSchema.safeParse({ fromDays, toDays }).error.issues).toMatchObject([
    { path: [field] },
  ]);
});
