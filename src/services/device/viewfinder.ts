import { PHONE_FRAME, type FrameOf } from './viewfinder.types';

export const frameOf: FrameOf = async () => PHONE_FRAME;
