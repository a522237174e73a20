import '@/shared/platform/randomValues';
import '@/shared/platform/offlinePage';
import { registerRootComponent } from 'expo';
import { openJournalAhead } from '@/features/account';
import { App } from './app/App';

openJournalAhead();
registerRootComponent(App);
