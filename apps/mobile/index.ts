import './src/config/runtime';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/device/crash-reports';

startCrashReports();
registerRootComponent(App);
