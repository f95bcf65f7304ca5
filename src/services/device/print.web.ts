import type { Printer } from './print.types';

// In a browser expo-print only opens the print dialog, so the file is written here.
const loadWriter = () => import('./web/pdf/writePdf');

export const printer: Printer = {
  setsMargins: false,
  prepare: async () => void (await loadWriter()),
  async print(html, paper) {
    const { writePdf } = await loadWriter();
    return URL.createObjectURL(await writePdf(html, paper));
  },
};
