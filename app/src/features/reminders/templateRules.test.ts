import { expect, test } from 'vitest';
import { fillTemplate, findUnknownPlaceholder, templateInputSchema } from './templateRules';

test.each(['{amount}', 'Cash $& Carry', '<b>Bold</b>'])(
  'the party name %s is inserted as typed',
  (party) => {
    expect(fillTemplate('{party}: {amount}', { party, amount: '$1.00' })).toBe(`${party}: $1.00`);
  },
);

test('a placeholder may have capitals and spaces', () => {
  expect(fillTemplate('{ Date }', { date: '15 Oct 2026' })).toBe('15 Oct 2026');
});

test('an unknown placeholder is found', () => {
  expect(findUnknownPlaceholder('Dear {party}, {amout} is due')).toBe('{amout}');
});

test.each([
  [40, 480, true],
  [41, 1, false],
  [1, 481, false],
  [0, 1, false],
  [1, 0, false],
])(
  'the validity of a %i-character name and a %i-character body is %s',
  (nameLength, bodyLength, expected) => {
    expect(
      templateInputSchema.safeParse({ name: 'n'.repeat(nameLength), body: '🙂'.repeat(bodyLength) })
        .success,
    ).toBe(expected);
  },
);
