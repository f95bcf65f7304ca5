import type { Units } from '@/core/stamp/details';
import { DATE_FORMATS, type DateFormat } from '@/core/stamp/facts';
import type { Store } from '../store/store';
import { defineSetting } from './settings';

export interface Preferences {
  units: Units;
  dateFormat: DateFormat;
}

export const DEFAULT_PREFERENCES: Preferences = { units: 'metres', dateFormat: DATE_FORMATS[0] };
const chosen = defineSetting<Partial<Preferences>>('preferences');

export async function loadPreferences({ database }: Store): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await database.read(chosen.get)) };
}

export function updatePreferences({ database }: Store, changes: Partial<Preferences>): Promise<void> {
  return database.write(async (db) => chosen.set(db, { ...(await chosen.get(db)), ...changes }));
}
