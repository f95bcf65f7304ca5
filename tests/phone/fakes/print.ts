import { container, uriOf } from './container';
import { phone } from './phone';

export const printing = phone.state(() => ({
  /** How long the next prints take. One whose web view Android has collected takes `Infinity`. */
  durations: [],
  started: 0,
}));

export async function printToFileAsync() {
  printing.started += 1;
  const ms = printing.durations.shift();
  if (ms) await new Promise((done) => ms < Infinity && setTimeout(done, ms));
  return { uri: uriOf(container.temporary('Print', 'pdf', '%PDF-1.4')) };
}
