import { photoFileName, safeFileName } from './fileNames';
import { laterStatus, missingForReport } from './jobs';
import { foldForSearch, searchWords } from './search';

test.each([
  ['  Café   MÜLLER ', 'cafe muller'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['Łódź Ørsted', 'lodz orsted'],
  ['İSTANBUL', 'istanbul'],
  ['Baker’s\u00a0Yard', "baker's yard"],
  ['ЁЛКА', 'елка'],
  ['100%_', '100%_'],
])('"%s" is searched as "%s"', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});

test('a blank search has no words', () => {
  expect(searchWords(' \t ')).toEqual([]);
});

test.each([
  ['Café 東京', 'Café 東京'],
  ['../../etc/passwd', 'etc passwd'],
  ['A/B: "C"?\r\n#1 100%', 'A B C 1 100'],
  ['\u202efdp.exe', 'fdp.exe'],
  [' . ', 'Job'],
  ['🏠'.repeat(60), '🏠'.repeat(48)],
])('the client "%s" names a file "%s"', (text, name) => {
  expect(safeFileName(text)).toBe(name);
});

test('photos are numbered from 01', () => {
  expect([photoFileName('before', 0), photoFileName('after', 99)]).toEqual([
    'before-01.jpg',
    'after-100.jpg',
  ]);
});

test('status never moves back', () => {
  expect([laterStatus('paid', 'reported'), laterStatus('draft', 'shared')]).toEqual(['paid', 'shared']);
});

test('a report needs a name that is more than spaces, a photo and a valid amount', () => {
  const job = { clientName: 'Harbour Cafe', amountIsValid: true, photoCount: 1 };
  expect(missingForReport(job)).toBeNull();
  expect(missingForReport({ ...job, clientName: '  ', photoCount: 0 })).toBe(
    'To generate a report, enter a client name and add a photo.',
  );
  expect(missingForReport({ ...job, amountIsValid: false })).toBe(
    'To generate a report, correct the amount.',
  );
});
