import { DATE_FORMATS, type DateFormat } from '@/core/stamp/facts';
import type { Units } from '@/core/stamp/units';
import type { Store } from '../store/store';
import { defineSetting } from './settings';

export interface Preferences {
  units: Units;
  dateFormat: DateFormat;
  /** Whether a shot's band names the business and the job's address. */
  stampsJobLine: boolean;
  /** Whether the After camera offers each Before photo to match. */
  matchesBefore: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  units: 'metres',
  dateFormat: DATE_FORMATS[0],
  stampsJobLine: false,
  matchesBefore: false,
};
const chosen = defineSetting<Partial<Preferences>>('preferences');

export async function loadPreferences({ database }: Store): Promise<Preferences> {
  return { ...DEFAULT_PREFERENCES, ...(await database.read(chosen.get)) };
}

export function updatePreferences({ database }: Store, changes: Partial<Preferences>): Promise<void> {
  return database.write(async (db) => chosen.set(db, { ...(await chosen.get(db)), ...changes }));
}
