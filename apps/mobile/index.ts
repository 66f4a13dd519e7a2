import './src/config/runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepAppCurrent } from './src/startup/app-updates';
import { followSession } from './src/startup/follow-session';
import { startCrashReports } from './src/device/crash-reports';
import { startDevice } from './src/stores/start-device';

startCrashReports();
startDevice();
followSession();
keepAppCurrent();
registerRootComponent(App);
