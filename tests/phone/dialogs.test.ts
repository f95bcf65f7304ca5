import { fireEvent, screen } from '@testing-library/react-native/pure';

import { library } from './fakes/picker';
import { control, see, startJob, tap } from './support/app';
import { holdTime } from './support/waiting';

const NOT_A_PHOTO = [{ name: 'notes.txt', bytes: Buffer.from('Not a photo') }];

beforeEach(() => holdTime());

test('a message raised as the picker closes is seen, and can be dismissed', async () => {
  await startJob();
  library.selection = NOT_A_PHOTO;
  await tap('Import Before photos');
  await see(/notes.txt: The file is not a JPEG/);
  await tap('OK');
  expect(screen.queryByText('0 photos imported')).toBeNull();
});

test('a message raised while the currency list is open is seen', async () => {
  await startJob();
  let finishPicking;
  library.selection = new Promise((resolve) => (finishPicking = resolve));
  fireEvent.press(await control('Import Before photos'));
  await tap(/^Currency/);
  await control(/^AED/);
  finishPicking(NOT_A_PHOTO);
  expect(await see('0 photos imported')).toHaveLength(1);
});
