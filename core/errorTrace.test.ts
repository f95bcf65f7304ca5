import { AxiosError } from 'axios';
import { DrizzleQueryError } from 'drizzle-orm';

import { errorTrace } from './errorTrace';

const TOKEN = 'kX3v_9QmZr7Lw2Ae5Tb8Yc1Nd4Hf6Gj0Ps-UoIiRqEw';
const FILE = 'Harbour Cafe 2027-01-06 photos.zip';
const firstLine = (error) => errorTrace(error).split('\n')[0];

test.each([
  [
    'a query’s values',
    new DrizzleQueryError(
      'update jobs set notes = ?',
      ['a\n→ Harbour\n    at Harbour Cafe'],
      new Error('disk is full'),
    ),
    /update jobs set notes.*disk is full/,
  ],
  ['an iOS file name', new Error(`The file “${FILE}” couldn’t be saved.`), /couldn’t be saved/],
  [
    'an Android path',
    Object.assign(
      new Error(
        `Call to function has been rejected.\n→ Caused by: java.io.IOException: /files/scratch/${FILE}.part: ENOSPC`,
      ),
      { code: 'ERR_UNEXPECTED' },
    ),
    /ERR_UNEXPECTED.*java.io.IOException.*ENOSPC/,
  ],
  ['quoted text', new SyntaxError('Unexpected token, "Harbour Cafe" is not valid JSON'), /not valid JSON/],
  ['a portal link', new Error('Cannot open https://example.com/p/Harbour1234 here'), /Cannot open … here/],
  ['an email address', 'No mailbox for harbour@example.com', /No mailbox for/],
  ['a header', new Error(`Unexpected char in Authorization value: Bearer ${TOKEN}`), /Authorization/],
  [
    'a request',
    new AxiosError('Network Error', 'ERR_NETWORK', {
      headers: { Authorization: TOKEN },
      data: 'Harbour Cafe',
    }),
    /ERR_NETWORK Network Error/,
  ],
])('a trace keeps the cause and leaves out %s', (_part, error, cause) => {
  expect(firstLine(error)).toMatch(cause);
  expect(errorTrace(error)).not.toMatch(new RegExp(`harbour|${TOKEN}`, 'i'));
});

test('a trace names each cause, and where the first was thrown', () => {
  const error = new Error('Not saved', { cause: new TypeError('x is not a function') });
  expect(firstLine(error)).toBe('Error Not saved ← TypeError x is not a function');
  expect(errorTrace(error).split('\n')[1]).toMatch('errorTrace.test.ts');
});

test('a failed batch is logged by the start of its query and its cause', () => {
  const query = `insert into photos values ${'(?, ?), '.repeat(2000)}`;
  const line = firstLine(new DrizzleQueryError(query, ['Harbour Cafe'], new Error('disk is full')));
  expect(line).toMatch(/insert into photos.{1,200}disk is full$/);
});
