import { expect, test } from 'vitest';
import { getCallTarget, getEmailTarget } from './contactTargets';

test('a call falls back from an invalid mobile to the phone', () => {
  expect(getCallTarget({ mobile: { e164: null }, phone: { e164: '+912023456789' } })).toEqual({
    value: 'tel:+912023456789',
  });
});

test.each([
  ['Ravi <ravi@shop.example>; other@shop.example', 'mailto:ravi@shop.example'],
  ['a?bcc=b&c@shop.example?subject=x', 'mailto:a%3Fbcc%3Db%26c@shop.example'],
  ['josé@shop.co.in.', 'mailto:jos%C3%A9@shop.co.in'],
  ['none', undefined],
])('the email field "%s" opens %s', (email, url) => {
  expect(getEmailTarget(email).value).toBe(url);
});
