import { PHASE_NAMES, PHASES, type Phase } from '@/core/jobs';
import { Pills } from './Pills';

const OPTIONS = PHASES.map((value) => ({ value, label: PHASE_NAMES[value] }));

export function PhasePills(props: { value: Phase; onChange(phase: Phase): void; look?: 'camera' }) {
  return <Pills label="Phase" options={OPTIONS} {...props} />;
}
