import { checkedTime, type Clocks } from './clockCheck';
import type { StampFacts } from './facts';
import { placeAt, type ReceiverState } from './fix';

export type StampStyle = Pick<StampFacts, 'dateFormat' | 'jobLine'>;

/** The facts of a shot taken now. The live band and the shutter both call this. */
export function freezeFacts(clocks: Clocks, receiver: ReceiverState, style: StampStyle): StampFacts {
  return { source: 'camera', ...style, ...checkedTime(clocks), ...placeAt(receiver, clocks) };
}
