import { StatusBar } from 'expo-status-bar';

export const LightStatusBar = () => <StatusBar style="light" />;
