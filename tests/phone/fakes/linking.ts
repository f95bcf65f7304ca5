import { isIos, phone } from './phone';

export const links = phone.state(() => ({
  /** The address that launched the app. */
  initial: null,
  /** The settings pages and web pages that the app opened. */
  opened: [],
  listeners: new Set(),
}));

export const Linking = {
  getInitialURL: async () => links.initial,
  addEventListener(_type, listener) {
    links.listeners.add(listener);
    return { remove: () => links.listeners.delete(listener) };
  },
  openSettings: async () => void links.opened.push('app settings'),
  async sendIntent(action) {
    if (isIos) throw new Error('Unsupported');
    links.opened.push(action);
  },
};
