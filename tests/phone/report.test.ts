import { screen } from '@testing-library/react-native/pure';

import { webView } from './fakes/pdfPages';
import { phone } from './fakes/phone';
import { printing } from './fakes/print';
import { sheet } from './fakes/sharing';
import { control, openApp, see, tap } from './support/app';
import { launchWithPhoto, quit } from './support/pipeline';
import { holdTime, pass, until } from './support/waiting';

beforeEach(() => holdTime());

async function generate(...printDurations) {
  await launchWithPhoto();
  await quit();
  printing.durations = printDurations;
  openApp();
  await tap(/Harbour Cafe/);
  await tap('Generate report');
  await until(() => expect(printing.started).toBe(1));
}

test('a small report whose print never answers is printed again within ten seconds', async () => {
  await generate(Infinity);
  await pass(10_000);
  await control('Share PDF');
  expect(printing.started).toBe(2);
});

test('a print that is only slow is still taken', async () => {
  await generate(12_000, Infinity);
  await pass(12_000);
  await tap('Share PDF');
  expect(sheet.shared).toHaveLength(1);
});

test('two silent prints are given up within twenty seconds', async () => {
  await generate(Infinity, Infinity);
  await pass(20_000);
  await see('The PDF took too long to make.');
  expect(printing.started).toBe(2);
});

test('a preview that never answers says so, leaves Share PDF working, and still shows if it opens late', async () => {
  await generate();
  await until(() => expect(webView.props).not.toBeNull());
  await phone.rest();
  await pass(15_000);
  await see(/web view did not open them/);
  await tap('Share PDF');
  expect(sheet.shared).toMatchObject([{ mimeType: 'application/pdf' }]);

  await webView.props.onOpen();
  await control('Zoom in');
  expect(screen.queryByText('The pages cannot be shown')).toBeNull();
});
