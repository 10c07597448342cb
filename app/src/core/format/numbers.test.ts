import { expect, test } from 'vitest';
import { formatBalance, formatMoney, formatQuantity } from './numbers';

const INDIA = { currency: 'INR', country: 'IN' };

test.each([
  [12345678_90, INDIA, '₹1,23,45,678.90'],
  [99999999999_99, INDIA, '₹99,99,99,99,999.99'],
  [-5, INDIA, '-₹0.05'],
  [-0, INDIA, '₹0.00'],
  [12345678_90, { currency: 'USD', country: 'US' }, '$12,345,678.90'],
  [1000_00, { currency: 'AED', country: 'AE' }, 'AED\u00a01,000.00'],
])('%i hundredths in %j is %s', (amount, locale, expected) => {
  expect(formatMoney(amount, locale)).toBe(expected);
});

test.each([
  [500_00, '₹500.00 Dr'],
  [-500_00, '₹500.00 Cr'],
  [0, '₹0.00'],
])('the balance %i is %s', (balance, expected) => {
  expect(formatBalance(balance, INDIA)).toBe(expected);
});

test('a quantity keeps its fraction and sign', () => {
  expect(formatQuantity('-123456.125', INDIA)).toBe('-1,23,456.125');
});
