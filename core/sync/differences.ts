import { labelOf } from '../fields';
import { DATA_SCHEMAS } from '../wire/sync';
import type { DeviceContent } from './merge';

export type Fields = [label: string, value: string][];

/** What the user can change in a record, in the words of its screen. */
function fieldsOf({ kind, deleted, data }: DeviceContent): Fields {
  const values: Record<string, unknown> = deleted || data === null ? {} : data;
  return Object.entries(DATA_SCHEMAS[kind].shape).flatMap(([name, field]): Fields => {
    const shown = labelOf(field);
    return shown && name in values ? [[shown.label, shown.format(values[name], values)]] : [];
  });
}

/** The fields of `shown` that are not the same in `other`. Beside a deleted record, those that are filled in. */
export function differingFields(shown: DeviceContent, other: DeviceContent | undefined): Fields {
  const others = new Map(other ? fieldsOf(other) : []);
  return fieldsOf(shown).filter(([label, value]) => value !== (others.get(label) ?? ''));
}
