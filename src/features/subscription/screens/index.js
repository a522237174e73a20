export { LockedFeature } from '../components/LockedFeature';
export { createStoreBilling } from '../services/storeBilling';
export { PaywallScreen as Paywall } from './PaywallScreen';
