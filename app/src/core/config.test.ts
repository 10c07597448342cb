import { expect, test } from 'vitest';
import { parseReleaseServerUrl } from './config';

test.each([undefined, '', 'http://books.example.com', 'books.example.com', 'https://'])(
  'a release refuses the server URL %j',
  (value) => {
    expect(() => parseReleaseServerUrl(value)).toThrow('HTTPS');
  },
);

test('outer spaces and a trailing slash are removed', () => {
  expect(parseReleaseServerUrl(' https://books.example.com/api/ ')).toBe(
    'https://books.example.com/api',
  );
});
