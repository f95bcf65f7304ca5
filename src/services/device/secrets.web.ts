export const readSecret = async (name: string): Promise<string | null> => localStorage.getItem(name);

export const writeSecret = async (name: string, value: string | null): Promise<void> =>
  value === null ? localStorage.removeItem(name) : localStorage.setItem(name, value);
