import { useGo } from '@/shared/hooks';
import { useLive } from '@/storage';
import { TRIAL_TABLES, readTrials } from '@/storage/queries/reintroductions';

/** Every reintroduction with its checks, or undefined until first read. */
export const useTrials = () => useLive(readTrials, TRIAL_TABLES);

/** `open(trialId)` shows a test: an active one where it takes check-ins, any other on its own page. */
export function useOpenTrial() {
  const go = useGo();
  const trials = useTrials();
  const isActive = (trialId) => trials?.some(({ id, status }) => id === trialId && status === 'active');
  return (trialId) => (isActive(trialId) ? go('Reintroductions') : go('PastReintroduction', { trialId }));
}
