import { expect, test } from 'vitest';
import { explainBalance } from './ledgerLabels';

test.each([
  ['customer', 1, 'To collect'],
  ['customer', -1, 'Advance received'],
  ['supplier', -1, 'To pay'],
  ['supplier', 1, 'Advance paid'],
  ['supplier', 0, 'Settled'],
  ['bank', 1, undefined],
])('a %s balance of %i means %s', (group, balance, expected) => {
  expect(explainBalance(group, balance)?.label).toBe(expected);
});
