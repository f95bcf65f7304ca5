import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { AUTOSAVE_MS } from '@/src/config/limits';
import { DialogProvider } from '@/src/context/DialogContext';
import { useAutosave } from './useAutosave';

const navigation = { addListener: () => () => {} };
const wrapper = ({ children }) => (
  <NavigationContext value={navigation}>
    <DialogProvider>{children}</DialogProvider>
  </NavigationContext>
);

function openForm(initialProps) {
  const saved = [];
  const useForm = ({ photo, screen }) =>
    useAutosave(
      photo,
      async ({ caption }, previous) => void saved.push([screen, photo.id, previous.caption, caption]),
    );
  const { result, rerender } = renderHook(useForm, { initialProps, wrapper });
  return {
    saved,
    rerender,
    shown: () => result.current.values.caption,
    type: (caption) => act(() => result.current.change({ caption })),
    pause: () => act(() => jest.advanceTimersByTimeAsync(AUTOSAVE_MS)),
  };
}

const SINK = { id: 'sink', caption: 'Sink' };
const OVEN = { id: 'oven', caption: 'Oven' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('text typed for one record is saved to it, and never shows on or reaches the next', async () => {
  const form = openForm({ photo: SINK, screen: 1 });
  form.type('Sink, cracked');
  form.rerender({ photo: OVEN, screen: 1 });
  expect(form.shown()).toBe('Oven');
  form.type('Oven door');
  await form.pause();
  expect(form.saved).toEqual([
    [1, 'sink', 'Sink', 'Sink, cracked'],
    [1, 'oven', 'Oven', 'Oven door'],
  ]);
});

test('it saves with the function of the latest render', async () => {
  const form = openForm({ photo: SINK, screen: 1 });
  form.type('Sink, cracked');
  form.rerender({ photo: SINK, screen: 2 });
  await form.pause();
  expect(form.saved).toEqual([[2, 'sink', 'Sink', 'Sink, cracked']]);
});
