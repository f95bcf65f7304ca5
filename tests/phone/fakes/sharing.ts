import fs from 'node:fs';
import { basename } from 'node:path';

import { pathOf } from './container';
import { phone } from './phone';

/** What the share sheet was given: each file under its name on disk. */
export const sheet = phone.state(() => ({ shared: [] }));

export async function shareAsync(uri, { mimeType }) {
  const path = pathOf(uri);
  sheet.shared.push({ name: basename(path), mimeType, bytes: fs.readFileSync(path) });
}
