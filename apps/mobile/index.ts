import './src/config/runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepAppCurrent } from './src/config/app-updates';
import { followSession } from './src/config/follow-session';
import { startCrashReports } from './src/device/crash-reports';
import { startDevice } from './src/stores/start-device';

startCrashReports();
startDevice();
followSession();
keepAppCurrent();
registerRootComponent(App);
