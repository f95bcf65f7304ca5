import { phone } from './phone';

const keychain = phone.state(() => ({ items: new Map() }));

export const getItemAsync = async (key) => keychain.items.get(key) ?? null;
export const setItemAsync = async (key, value) => void keychain.items.set(key, value);
export const deleteItemAsync = async (key) => void keychain.items.delete(key);
