import * as fc from 'fast-check';

import { parseDate, parseOffset } from './dateText';

test.each([
  ['2026:01:20 15:46:07', '2026-01-20T15:46:07'],
  ['2026:01:20 03:46:00 PM', '2026-01-20T15:46:00'],
  ['2026:01:20 3:46\u202fp.m.', '2026-01-20T15:46:00'],
  ['2026:01:20 15:46:00 PM', '2026-01-20T15:46:00'],
  ['2026:01:20 12:05:00 AM', '2026-01-20T00:05:00'],
  ['2026:01:20 12:05:00 PM', '2026-01-20T12:05:00'],
  ['2026:01:20 03:46:00下午', '2026-01-20T15:46:00'],
  ['2026/01/20 오후 3:46:00', '2026-01-20T15:46:00'],
  ['2026:03:01 24:04:20', '2026-03-01T00:04:20'],
  ['2026: 1: 5  3: 4: 5', '2026-01-05T03:04:05'],
  ['2026.01.20 15.46.07', '2026-01-20T15:46:07'],
  ['2026:01:20:15:46:07', '2026-01-20T15:46:07'],
  ['20260120_154607', '2026-01-20T15:46:07'],
  ['٢٠٢٦:٠١:٢٠ ١٥:٤٦:٠٧', '2026-01-20T15:46:07'],
  ['20/01/2026 15:46', '2026-01-20T15:46:00'],
  ['1/20/2026, 3:46:07 PM', '2026-01-20T15:46:07'],
  ['Tue Jan 20 15:46:07 2026\n', '2026-01-20T15:46:07'],
  ['January 20, 2026 at 3:46 PM', '2026-01-20T15:46:00'],
  ['Tue, 20 Jan 2026 15:46:07 +0100', '2026-01-20T15:46:07', 60],
  ['Tue Jan 20 15:46:07 GMT+05:30 2026', '2026-01-20T15:46:07', 330],
  ['2026:01:20 15:46:07-5:00', '2026-01-20T15:46:07', -300],
  ['2026-01-20T15:46:07,25\u221203', '2026-01-20T15:46:07', -180],
  ['2026-01-20T15:46Z', '2026-01-20T15:46:00', 0],
])('%j is read', (...[text, localTime, offsetMinutes = null]) => {
  expect(parseDate(text)).toEqual({ localTime, offsetMinutes });
});

test.each([
  '',
  '    :  :     :  :  ',
  '0000:00:00 00:00:00',
  '2026:01:20',
  '2026:02:30 10:00:00',
  '2026:01:20 25:00:00',
  '2026:01:20 24:00:00',
  '2026:01:20 15:46:60',
  '2026:01:20 15:46:00 AM',
  '2026:01:20 15:46.5',
  '2026:01:20 15:46:00 EST',
  '2026:01:20 15:46:00+25:00',
  '2026:01:20 15:46:00 or so',
  '2569:01:20 15:46:00',
  '03/04/2026 15:46:00',
  'Wed Jan 20 15:46:07 2026',
])('%j is not read', (text) => {
  expect(parseDate(text)).toBeNull();
});

test.each([
  ['+05:45', 345],
  ['-5:00', -300],
  ['+0530', 330],
  ['-330', -210],
  ['+09', 540],
  ['GMT+2', 120],
  ['UTC', 0],
  ['-00:00', 0],
  ['   :  ', null],
  ['05:00', null],
  ['+14:01', null],
  ['+5.5', null],
])('the offset %j is %s minutes', (text, minutes) => {
  expect(parseOffset(text)).toBe(minutes);
});

describe('a date in any form is read whole and right, or not at all', () => {
  const moment = fc.date({ min: new Date('1995-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  const two = (value) => String(value).padStart(2, '0');

  test('as cameras write it', () => {
    const days = [
      (y, m, d) => `${y}:${two(m)}:${two(d)}`,
      (y, m, d) => `${y}-${two(m)}-${two(d)}`,
      (y, m, d) => `${y}/${m}/${d}`,
      (y, m, d) => `${y}.${two(m)}.${two(d)}`,
    ];
    const clocks = [
      (h, rest) => `${two(h)}:${rest}`,
      (h, rest) => `${h}:${rest}.250`,
      (h, rest) => `${two(h || 24)}:${rest}`,
      (h, rest) => `${two(h % 12 || 12)}:${rest} ${h < 12 ? 'AM' : 'PM'}`,
      (h, rest) => `${h % 12 || 12}:${rest}${h < 12 ? 'a.m.' : 'p.m.'}`,
      (h, rest) => `${h < 12 ? '上午' : '下午'}${h % 12 || 12}:${rest}`,
    ];
    const offsets = [
      ['', null],
      ['Z', 0],
      [' UTC', 0],
      ['-5:00', -300],
      ['+05:45', 345],
      [' -0330', -210],
      [' GMT+13', 780],
    ];
    const extras = ['', '', '', ' EST', ' 7', ' ?', 'x', ' (local)', ' PM PM'];
    const parts = [days, [' ', 'T', '  '], clocks, offsets, extras].map((forms) => fc.constantFrom(...forms));
    fc.assert(
      fc.property(moment, ...parts, (date, day, gap, clock, [offset, offsetMinutes], extra) => {
        const localTime = date.toISOString().slice(0, 19);
        const time = clock(date.getUTCHours(), localTime.slice(14));
        const text = day(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()) + gap + time;
        const isClear = extra === '' && !time.startsWith('24:00:00');
        expect(parseDate(text + offset + extra)).toEqual(isClear ? { localTime, offsetMinutes } : null);
      }),
      { seed: 5, numRuns: 3000 },
    );
  });

  test('as the world’s locales write it', () => {
    const locales = `en-US en-GB en-AU en-CA en-IN de fr fr-CA es es-MX pt nl sv fi da pl hu ru el tr
      ar-EG fa he hi bn th vi ja ko zh zh-TW`.split(/\s+/);
    const formats = locales.flatMap((locale) =>
      ['short', 'medium', 'full'].flatMap((dateStyle) =>
        ['h11', 'h12', 'h23', 'h24'].flatMap((hourCycle) =>
          ['medium', 'long'].map((timeStyle) => ({
            offsetMinutes: timeStyle === 'long' ? 345 : null,
            style: new Intl.DateTimeFormat(locale, {
              dateStyle,
              timeStyle,
              hourCycle,
              timeZone: 'Asia/Kathmandu',
            }),
          })),
        ),
      ),
    );
    let read = 0;
    fc.assert(
      fc.property(moment, fc.constantFrom(...formats), (date, { style, offsetMinutes }) => {
        const localTime = new Date(date.getTime() + 345 * 60_000).toISOString().slice(0, 19);
        const text = style.format(date);
        const parsed = parseDate(text);
        if (parsed) read += 1;
        expect([text, parsed ?? { localTime, offsetMinutes }]).toEqual([text, { localTime, offsetMinutes }]);
      }),
      { seed: 6, numRuns: 6000 },
    );
    expect(read).toBeGreaterThan(1000);
  });
});
