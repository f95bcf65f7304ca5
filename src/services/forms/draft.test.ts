import { createDraft } from './draft';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('typing is saved within half a second, only the touched fields, with what the user saw in them', async () => {
  const save = jest.fn(async () => {});
  const draft = createDraft(save);
  draft.setStored({ name: 'Harbour Cafe', notes: '' });
  draft.change({ notes: 'a' });
  draft.setStored({ name: 'Harbour Cafe', notes: 'from another device' });
  draft.change({ notes: 'ab' });
  await jest.advanceTimersByTimeAsync(500);
  await draft.flush();
  expect(save.mock.calls).toEqual([[{ notes: 'ab' }, { notes: '' }]]);
});

test('what is typed during a save is kept and saved next', async () => {
  const save = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100)));
  const draft = createDraft(save);
  draft.change({ notes: 'a' });
  await jest.advanceTimersByTimeAsync(550);
  draft.change({ notes: '' });
  draft.setStored({ notes: '' });
  await jest.advanceTimersByTimeAsync(60);
  draft.setStored({ notes: 'a' });
  expect(draft.state().edits).toEqual({ notes: '' });
  await jest.advanceTimersByTimeAsync(600);
  expect(save).toHaveBeenLastCalledWith({ notes: '' }, { notes: 'a' });
  draft.setStored({ notes: '' });
  expect(draft.state().edits).toEqual({});
});

test('a failed save says why and keeps the text for the next try', async () => {
  const save = jest.fn().mockRejectedValueOnce(new Error('database or disk is full'));
  const draft = createDraft(save);
  draft.setStored({ notes: '' });
  draft.change({ notes: 'a' });
  expect(await draft.flush()).toBe(false);
  expect(draft.state()).toEqual({ edits: { notes: 'a' }, error: expect.stringMatching(/storage is full/) });
  expect(await draft.flush()).toBe(true);
  expect(save).toHaveBeenLastCalledWith({ notes: 'a' }, { notes: '' });
});
