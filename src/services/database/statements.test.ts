import { createQuery } from './statements';

function setUp() {
  const prepared = [];
  const finalized = [];
  const query = createQuery({
    async prepareAsync(text) {
      prepared.push(text);
      return {
        async executeForRawResultAsync(params) {
          if (params[0] === 'fail') throw new Error('disk full');
          return { getAllAsync: async () => [params] };
        },
        finalizeAsync: async () => void finalized.push(text),
      };
    },
  });
  return { query, prepared, finalized };
}

test('a statement is prepared once, and given each call’s own parameters', async () => {
  const { query, prepared } = setUp();
  expect([await query('a', [1]), await query('a', [2])]).toEqual([[[1]], [[2]]]);
  expect(prepared).toEqual(['a']);
});

test('a statement that fails is finalized and prepared afresh', async () => {
  const { query, prepared, finalized } = setUp();
  await query('a');
  await expect(query('a', ['fail'])).rejects.toThrow('disk full');
  await query('a');
  expect([prepared, finalized]).toEqual([['a', 'a'], ['a']]);
});

test('the least recently used statements are finalized', async () => {
  const { query, prepared, finalized } = setUp();
  for (let at = 0; at < 500; at++) {
    await query('often');
    await query(`once ${at}`);
  }
  expect(finalized).not.toContain('often');
  expect(prepared.length - finalized.length).toBeLessThanOrEqual(128);
});
