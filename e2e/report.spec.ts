import sharp from 'sharp';

import { sceneFile } from '@/tests/support/scenes';
import { expect, test } from './support/fixtures';
import { checkBothPdfs } from './support/pdf';
import { unspaced } from './support/readers';

const PROFILE = {
  'Business name': 'Greenline Garden Care',
  Phone: '0400 555 010',
  Email: 'hello@greenline.example',
  Website: 'www.greenline.example',
  'Licence number': '284410C',
  'Payment instructions': 'Bank transfer within 14 days.\nAccount 1234 5678',
};

async function logoFile(width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><ellipse cx="50%" cy="50%" rx="50%" ry="50%" fill="teal"/></svg>`;
  return { name: 'logo.png', mimeType: 'image/png', buffer: await sharp(Buffer.from(svg)).png().toBuffer() };
}

const picturesOf = (pdf) => pdf.pages.flatMap(({ pictures }) => pictures);
const shapeOf = ({ left, right, top, bottom }) => (right - left) / (bottom - top);

function expectInOrder(pdf, texts) {
  let from = 0;
  for (const text of texts.map(unspaced)) {
    expect(pdf.text.slice(from)).toContain(text);
    from = pdf.text.indexOf(text, from) + text.length;
  }
}

async function jobWithPhoto(app, clientName, values = {}) {
  await app.newJob(clientName, values);
  await app.importPhotos('Before', [await sceneFile()]);
}

test('check 6: the PDF has the logo, details, both grids and payment instructions', async ({ app }) => {
  await app.fillProfile(PROFILE, await logoFile(300, 300));
  await app.newJob('Harbour Cafe', {
    'Job address': '12 Wharf Road',
    Notes: 'Cleared the rear beds.',
    'Amount due': '1250',
    Phone: '02 5550 1234',
    Email: 'office@harbourcafe.example',
  });
  await app.takePhotos('Before', 2);
  await app.importPhotos('After', [await sceneFile({ width: 2000, height: 1500 })]);
  await app.thumbnails('After').click();
  await app.fill({ Caption: 'Mulch laid' });
  await app.back();

  const { name, html } = await checkBothPdfs(app, (pdf) => {
    const { 'Payment instructions': payment, ...business } = PROFILE;
    expectInOrder(pdf, [
      ...Object.values(business),
      ...['Harbour Cafe', '02 5550 1234', 'office@harbourcafe.example', '12 Wharf Road'],
      ...['Amount due $1,250.00', 'Notes Cleared the rear beds.', 'Before 2 photos'],
      ...['UTC+05:45 -33.86882, 151.20930', 'UTC+05:45 -33.86882, 151.20930', 'After 1 photo'],
      ...['Mulch laid No time No GPS · Imported', `Payment instructions ${payment}`],
    ]);
    expect(picturesOf(pdf).map(({ pixels }) => `${pixels.width}x${pixels.height}`)).toEqual([
      '300x300',
      '960x1280',
      '960x1280',
      '1280x960',
    ]);
    expect(pdf.pages[0]).toMatchObject({ width: 612, height: 792 });
  });
  expect(name).toMatch(/^Harbour Cafe \d{4}-\d\d-\d\d report\.pdf$/);
  expect(html).not.toMatch(/<script|(src="|url\()(?!data:)/);
});

test('mixed shapes stand two to a row, uncropped, each with its stamp on its page', async ({ app }) => {
  const sizes = [
    [1200, 900],
    [900, 1200],
    [2400, 500],
    [900, 900],
    [600, 1400],
    [900, 1200],
    [1200, 900],
  ];
  await app.newJob('Harbour Cafe');
  await app.importPhotos(
    'After',
    await Promise.all(sizes.map(([width, height], seed) => sceneFile({ width, height, seed }))),
  );

  await checkBothPdfs(app, (pdf) => {
    expect(pdf.pages.length).toBeGreaterThan(1);
    expect(picturesOf(pdf)).toHaveLength(sizes.length);
    for (const { width, words, pictures } of pdf.pages) {
      const stamps = words.filter(({ text }) => text.includes('Imported'));
      expect(stamps).toHaveLength(pictures.length);
      for (const [at, picture] of pictures.entries()) {
        expect(shapeOf(picture) / (picture.pixels.width / picture.pixels.height)).toBeCloseTo(1, 1);
        expect(at % 2 === 0 ? picture.right < width / 2 : picture.left > width / 2).toBe(true);
        expect(stamps[at].top).toBeGreaterThan(picture.bottom);
        expect(Math.abs(stamps[at].top - stamps[at - (at % 2)].top)).toBeLessThan(1);
      }
    }
    expect(pdf.text).not.toMatch(/Before|Notes|Amount|address|Payment/);
  });
});

test('5,000 characters of notes flow across pages, and an unbroken address wraps', async ({ app }) => {
  const notes = Array.from(
    { length: 200 },
    (_, at) => `Gutter ${at} was flushed.${at % 4 === 3 ? '\n' : ' '}`,
  )
    .join('')
    .padEnd(5000, 'x');
  const address = 'Wharf'.repeat(60);
  await jobWithPhoto(app, 'Harbour Cafe', { Notes: notes, 'Job address': address, 'Amount due': '1000000' });

  await checkBothPdfs(app, (pdf) => {
    expectInOrder(pdf, [address, '$1,000,000.00', notes, 'Before']);
    const pagesWithNotes = pdf.pages.filter(({ words }) => words.some(({ text }) => text.includes('Gutter')));
    expect(pagesWithNotes.length).toBeGreaterThan(1);
  });
});

test('markup, quotes, accents, Cyrillic, CJK and emoji print as typed', async ({ app }) => {
  const client = `<script>alert("x")</script> Café & 'Bar'`;
  const notes = '</p><img src=x> &amp; (a\\b) Łódź Việt Кухня готова 厨房修理完成 🔧👍🏽 done';
  await jobWithPhoto(app, client, { Notes: notes, 'Job address': '東京都港区 1-2' });

  const { name } = await checkBothPdfs(app, (pdf) => expectInOrder(pdf, [client, '東京都港区 1-2', notes]));
  expect(name).toMatch(/^script alert\( x \) script Café & 'Bar' /);
});

for (const [shape, width, height] of [
  ['wide', 2400, 200],
  ['tall', 200, 2400],
]) {
  test(`a ${shape}, transparent logo fits beside the business name`, async ({ app }) => {
    await app.fillProfile(PROFILE, await logoFile(width, height));
    await jobWithPhoto(app, 'Harbour Cafe');

    await checkBothPdfs(app, ({ pages: [{ pictures, words }] }) => {
      const [logo] = pictures;
      expect(shapeOf(logo) / (width / height)).toBeCloseTo(1, 0.5);
      expect(logo.right).toBeLessThan(words[0].left);
      expect(logo.bottom - logo.top).toBeLessThan(66);
      expect(logo.transparent).toBe(true);
    });
  });
}

test.describe('in Australia', () => {
  test.use({ locale: 'en-AU' });

  test('the page is A4, and a run of empty lines leaves no page blank', async ({ app }) => {
    await jobWithPhoto(app, 'Harbour Cafe', { Notes: `First${'\n'.repeat(400)}Last` });
    await checkBothPdfs(app, ({ pages }) => {
      expect(pages).toHaveLength(1);
      expect(Math.abs(pages[0].width - 595) + Math.abs(pages[0].height - 842)).toBeLessThan(2);
    });
  });
});
