import { enableScreens } from 'react-native-screens';
import { config } from 'zod';

// The content security policy forbids generated code.
config({ jitless: true });
// Takes the tabs that are not shown out of the page, and so out of the keyboard's way.
enableScreens();
