import { NO_PLACE, NO_TIME } from '@/core/stamp/facts';
import { A4, LETTER, paperFor } from '../paper';
import { renderReport } from './template';

const HOSTILE = `"'><script>&`;
const ESCAPED = '&quot;&#39;&gt;&lt;script&gt;&amp;';
const JOB_TEXTS = ['clientName', 'clientPhone', 'clientEmail', 'address', 'notes'];
const PROFILE_TEXTS = ['name', 'phone', 'email', 'website', 'licenceNo', 'paymentInstructions'];

function render({ text = (key) => '', amountDue = null, paper = A4, source = 'data:photo' } = {}) {
  const texts = (keys) => Object.fromEntries(keys.map((key) => [key, text(key)]));
  const photo = { ...NO_TIME, ...NO_PLACE, id: 'a', phase: 'after', source: 'library', width: 4, height: 3 };
  const snapshot = {
    job: { ...texts(JOB_TEXTS), amountDue, currency: 'USD', createdAt: 0 },
    profile: texts(PROFILE_TEXTS),
    photos: [{ ...photo, ...texts(['caption']) }],
  };
  const images = { logo: null, photos: new Map(source ? [['a', source]] : []) };
  return renderReport(snapshot, images, { fonts: { regular: '', semibold: '' }, paper });
}

test('every typed field is printed, and escaped', () => {
  const html = render({ text: (key) => `${key}${HOSTILE}` });
  for (const key of [...JOB_TEXTS, ...PROFILE_TEXTS, 'caption']) expect(html).toContain(`${key}${ESCAPED}`);
  expect(html).not.toContain('<script');
});

test('a section of nothing but spaces is left out', () => {
  expect(render({ text: () => ' \n ' })).not.toMatch(
    /Job address|Amount due|Notes|Before|Licence|Payment instr/,
  );
});

test('an amount of zero is printed', () => {
  expect(render({ amountDue: 0 })).toContain('$0.00');
});

test('a photo is shown from the source that it is given, and is never left out', () => {
  expect(render({ source: 'data:other' })).toContain('src="data:other"');
  expect(() => render({ source: null })).toThrow('No picture');
});

test.each([
  ['US', LETTER],
  ['MX', LETTER],
  ['GB', A4],
  [null, A4],
])('the page suits region %s', (region, { width, height }) => {
  expect(render({ paper: paperFor(region) })).toContain(`size: ${width}pt ${height}pt`);
});
