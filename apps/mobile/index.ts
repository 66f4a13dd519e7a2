import './src/config/runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { followSession } from './src/config/follow-session';
import { startCrashReports } from './src/device/crash-reports';
import { startDevice } from './src/stores/start-device';

startCrashReports();
startDevice();
followSession();
registerRootComponent(App);
