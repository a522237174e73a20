import '@/shared/platform/randomValues';
import '@/shared/platform/offlinePage';
import { registerRootComponent } from 'expo';
import { App } from './app/App';

registerRootComponent(App);
