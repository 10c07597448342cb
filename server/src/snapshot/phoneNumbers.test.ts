import { expect, test } from 'vitest';
import { findFirstValidNumber } from './phoneNumbers';

test.each([
  '9876543210/9123456780',
  '९८७६५४३२१०',
  '૯૮૭૬૫૪૩૨૧૦',
  '098765-43210',
  '+91 98765 43210',
  '0091 9876543210',
  '12345, 9876543210',
  '9876543210 9123456780',
  'Mob: 98765 43210 (Raju)',
])('"%s" in India is +919876543210', (typed) => {
  expect(findFirstValidNumber(typed, 'IN').number).toBe('+919876543210');
});

test.each(['+9118765432', '12345', '67891234/35', 'ask at the counter'])(
  '"%s" is not valid',
  (typed) => {
    expect(findFirstValidNumber(typed, 'IN')).toBeUndefined();
  },
);

test('a slash after an area code does not split the number', () => {
  expect(findFirstValidNumber('020/23456789', 'IN').number).toBe('+912023456789');
});

test('an international prefix overrides the country', () => {
  expect(findFirstValidNumber('+1 503 555 0142', 'IN').number).toBe('+15035550142');
});
