import { timeAt } from './clock';
import type { DateFormat, StampFacts } from './facts';
import { placeAt, type ReceiverState } from './fix';

/** The facts of a shot taken at `instant`. The live band and the shutter both call this. */
export function freezeFacts(instant: number, receiver: ReceiverState, dateFormat: DateFormat): StampFacts {
  return { source: 'camera', dateFormat, ...timeAt(instant), ...placeAt(receiver, instant) };
}
