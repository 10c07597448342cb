import { expect, test } from 'vitest';
import { getBucketPercentages } from './ageing';

test.each([
  [
    [1, 1, 1, 0],
    [33, 34, 33, 0],
  ],
  [[0, 0, 0, 0], null],
  [[500, -100, 0, 0], null],
])('the bucket totals %j give the percentages %j', (totals, expected) => {
  expect(getBucketPercentages(totals)).toEqual(expected);
});
