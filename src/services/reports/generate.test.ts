import { randomUUID } from 'node:crypto';

import { printToFileAsync } from 'expo-print';
import { Database as Sqlite } from 'node-sqlite3-wasm';

import { findJob } from '@/tests/support/jobs';
import { connectionTo } from '@/tests/support/sqlite';
import { openDatabase } from '../database/database';
import { photos, reports } from '../database/schema';
import { createJob, deleteJob, updateJob } from '../jobs/jobs';
import { deletePhoto, setCaption, setPhase } from '../photos/editPhoto';
import { saveBusinessProfile } from '../settings/profile';
import { generateReport } from './generate';
import { shareReport } from './pdfFile';
import { loadReportState } from './reports';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./fonts', () => ({ loadReportFonts: async () => ({ regular: '', semibold: '' }) }));

const print = jest.mocked(printToFileAsync);
let sqlite, store, pdfs, jobId, photo;

async function addPhoto(state = 'ready') {
  const row = {
    id: randomUUID(),
    jobId,
    phase: 'before',
    state,
    source: 'library',
    dateFormat: 'yyyy-MM-dd',
    fingerprint: 'f'.repeat(64),
  };
  const rest = { localUri: '', order: 1, width: 4, height: 3, createdAt: 1, updatedAt: 1 };
  await store.database.write((db) => db.insert(photos).values({ ...row, ...rest }));
  return row;
}

const generate = (onProgress = () => {}) => generateReport(store, jobId, onProgress);
const state = () => loadReportState(store, jobId);
const setEveryPhoto = (values) => store.database.write((db) => db.update(photos).set(values));

beforeEach(async () => {
  sqlite = new Sqlite();
  const database = await openDatabase(connectionTo(sqlite));
  pdfs = new Set();
  const files = {
    exists: async () => true,
    readBase64: async (path) => path,
    moveIn: async (_, path) => pdfs.add(path),
    remove: async (path) => pdfs.delete(path),
    discardTemporary() {},
  };
  store = { database, files, now: Date.now, newId: randomUUID };
  print.mockReset().mockResolvedValue({ uri: 'file:///printed.pdf' });
  jobId = await createJob(store, 'USD');
  await updateJob(store, jobId, { clientName: 'Harbour Cafe' });
  photo = await addPhoto();
});

afterEach(() => {
  jest.useRealTimers();
  sqlite.close();
});

test('it waits for queued stamps, and says how far they are', async () => {
  await addPhoto('queued');
  let generating;
  const first = await new Promise((told) => (generating = generate(told)));
  expect(first).toEqual({ step: 'stamping', done: 1, total: 2 });
  expect(print).not.toHaveBeenCalled();

  await setEveryPhoto({ state: 'ready' });
  await generating;
  expect((await state()).report.photoIds).toHaveLength(2);
});

test('a photo that could not be stamped is named', async () => {
  await setEveryPhoto({ state: 'failed' });
  await expect(generate()).rejects.toThrow('Before photo 1');
});

test.each([
  [20, 'medium'],
  [21, 'small'],
])('%i photos print from their %s copies', async (count, copy) => {
  for (let added = 1; added < count; added++) await addPhoto();
  await generate();
  expect(print.mock.calls[0][0].html.split(`-${copy}.jpg`)).toHaveLength(count + 1);
});

test('on iOS the printer leaves the margins, and the page does not', async () => {
  await generate();
  expect(print.mock.calls[0][0]).toMatchObject({
    html: expect.stringMatching(/@page {[^}]*margin: 0pt/),
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

test('two requests print in turn and leave one report', async () => {
  const events = [];
  print.mockImplementation(async () => {
    events.push('start');
    await new Promise((later) => setTimeout(later, 10));
    events.push('end');
    return { uri: 'file:///printed.pdf' };
  });
  await Promise.all([generate(), generate()]);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
  expect([...pdfs]).toEqual([(await state()).report.pdfUri]);
});

test('a print that never ends is given up, and the previous report stays', async () => {
  await generate();
  const before = await state();
  jest.useFakeTimers();
  print.mockReturnValue(new Promise(() => {}));
  const failure = generate().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await failure).toMatch('too long');
  expect(await state()).toEqual(before);
});

test('a job that is deleted during the print is left no file', async () => {
  print.mockImplementation(() => deleteJob(store, jobId).then(() => ({ uri: 'file:///printed.pdf' })));
  await expect(generate()).rejects.toThrow('deleted');
  expect(pdfs.size).toBe(0);
});

test.each([
  ['the notes change', () => updateJob(store, jobId, { notes: 'More' })],
  ['the amount is not one', () => updateJob(store, jobId, { amountDraft: '8o' })],
  ['the profile changes', () => saveBusinessProfile(store, { phone: '555' })],
  ['a logo is chosen', () => saveBusinessProfile(store, { logoUri: `logos/${randomUUID()}.png` })],
  ['a caption changes', () => setCaption(store, photo.id, 'Sink')],
  ['a photo changes phase', () => setPhase(store, photo, 'after')],
  ['a photo is deleted', () => deletePhoto(store, photo.id)],
  ['a photo is queued', () => addPhoto('queued')],
])('the report is stale, and is not shared, once %s', async (_, change) => {
  await generate();
  await change();
  expect((await state()).stale).toBe(true);
  await expect(shareReport(store, jobId)).rejects.toThrow('out of date');
  expect((await findJob(store, jobId)).status).toBe('reported');
});

test('neither an undone edit nor the order of keys makes it stale', async () => {
  await generate();
  await updateJob(store, jobId, { notes: 'More' });
  await updateJob(store, jobId, { notes: '' });
  const snapshot = JSON.parse(JSON.stringify((await state()).report.snapshot), (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value,
  );
  await store.database.write((db) => db.update(reports).set({ snapshot }));
  expect((await state()).stale).toBe(false);
});
