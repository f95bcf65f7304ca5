import { PHASE_NAMES } from '../jobs';
import { formatMoney } from '../money/format';
import type { DeviceContent } from './merge';

export type Fields = [label: string, value: string][];

/** What the user can change in a record, in the words of its screen. */
function fieldsOf(content: DeviceContent): Fields {
  if (content.deleted || content.data === null) return [];
  switch (content.kind) {
    case 'job': {
      const { clientName, address, clientPhone, clientEmail, notes, amountDue, currency } = content.data;
      const amount = amountDue === null ? '' : formatMoney(amountDue, currency);
      return [
        ['Client name', clientName],
        ['Job address', address],
        ['Phone', clientPhone],
        ['Email', clientEmail],
        ['Notes', notes],
        ['Amount due', amount],
        ['Currency', currency],
      ];
    }
    case 'photo':
      return [
        ['Caption', content.data.caption],
        ['Phase', PHASE_NAMES[content.data.phase]],
      ];
    case 'profile': {
      const { name, phone, email, website, licenceNo, paymentInstructions, logoName } = content.data;
      const logo = logoName === null ? '' : `Image ${logoName.slice(0, 4)}`;
      return [
        ['Business name', name],
        ['Phone', phone],
        ['Email', email],
        ['Website', website],
        ['Licence number', licenceNo],
        ['Payment instructions', paymentInstructions],
        ['Logo', logo],
      ];
    }
    case 'report':
      return [];
  }
}

/** The fields of `shown` that are not the same in `other`. Beside a deleted record, those that are filled in. */
export function differingFields(shown: DeviceContent, other: DeviceContent | undefined): Fields {
  const others = new Map(other ? fieldsOf(other) : []);
  return fieldsOf(shown).filter(([label, value]) => value !== (others.get(label) ?? ''));
}
