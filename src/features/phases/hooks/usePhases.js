import { phasesOf } from '#core/phases/phases.js';
import { useProfile, useRecords } from '@/storage';

/** Every phase, oldest first, or undefined until first read. */
export function usePhases() {
  const profile = useProfile();
  const phaseRecords = useRecords('Phase');
  return profile && phaseRecords && phasesOf({ profile, phaseRecords });
}
