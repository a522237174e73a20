export { AccountEffects } from './components/AccountEffects';
export { LanguageChoice } from './components/LanguageChoice';
export { SessionProvider } from './components/SessionProvider';
export { useCall } from './hooks/useCall';
export { useSession } from './hooks/useSession';
export { useWaysIn } from './hooks/useWaysIn';
export { openJournalAhead } from './services/session';
export { EVERY_DAY } from '#core/account/reminders.js';
