import fs from 'node:fs';
import { basename } from 'node:path';

import { pathOf } from './container';
import { phone } from './phone';
import { presentSheet } from './presenting';

/** What the share sheet was given: each file under its name on disk. */
export const sheet = phone.state(() => ({ shared: [] }));

export async function shareAsync(uri, { mimeType }) {
  presentSheet();
  const path = pathOf(uri);
  sheet.shared.push({ name: basename(path), mimeType, bytes: fs.readFileSync(path) });
}
