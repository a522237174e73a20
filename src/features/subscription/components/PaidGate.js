import { loadOnDemand } from '@/shared/components';
import { useEntitlement } from '../hooks/useEntitlement';

const LockedFeature = loadOnDemand('LockedFeature');

/**
 * Its children, or the paywall in their place. It belongs inside a Page that scrolls.
 * @param {object} props
 * @param {'assistant' | 'menuScan' | 'reports' | 'reintroductions'} props.feature
 * @param {import('react').ReactNode} [props.note] Shown above the offer, such as advice that must never be locked.
 */
export function PaidGate({ feature, note, children }) {
  return useEntitlement().paid ? children : <LockedFeature feature={feature} note={note} />;
}
