export { PaidGate } from './components/PaidGate';
export { PurchaseWatcher } from './components/PurchaseWatcher';
export { TrialBanner } from './components/TrialBanner';
export { useEntitlement } from './hooks/useEntitlement';
export { useStandingText } from './hooks/useStandingText';
