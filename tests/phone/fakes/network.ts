import { isIos, phone } from './phone';

const network = phone.state(() => ({ type: 'CELLULAR', listeners: new Set() }));

const current = ({ type }) => ({ type, isConnected: type !== 'NONE', isInternetReachable: type !== 'NONE' });
const emit = () => network.listeners.forEach((listener) => listener(current(network)));

export const getNetworkStateAsync = async () => current(network);

export function addNetworkStateListener(listener) {
  network.listeners.add(listener);
  return { remove: () => network.listeners.delete(listener) };
}

export function connectBy(type) {
  network.type = type;
  emit();
}

/** Android emits the same state again. */
export const changeSignalStrength = () => isIos || emit();
