// The native half of expo-web-browser.
import { setAppState } from './appState';
import { links } from './linking';
import { isIos, phone } from './phone';
import { presentSheet } from './presenting';

const authSheet = phone.state(() => ({ close: null }));

export const native = {
  /** Android's tab is a task of its own, and outlives the app's return to the front. */
  async openBrowserAsync(url) {
    links.opened.push(url);
    if (!isIos) setAppState('background');
    return { type: isIos ? 'cancel' : 'opened' };
  },
  openAuthSessionAsync(url) {
    links.opened.push(url);
    presentSheet();
    return new Promise((close) => (authSheet.close = close));
  },
};

/** The user comes back from the sign-in pages: by their redirect to `url`, or without finishing. */
export async function returnFromBrowser(url) {
  if (isIos) authSheet.close(url ? { type: 'success', url } : { type: 'cancel' });
  else {
    if (url) [...links.listeners].forEach((listener) => listener({ url }));
    setAppState('active');
  }
  await phone.rest();
}
