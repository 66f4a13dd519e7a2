// Hermes has no Intl.PluralRules, and i18next needs it for every count.
import 'intl-pluralrules';
import { config } from 'zod';

// Hermes compiles generated code slowly, so Zod's compiled parsers would cost more than they save.
config({ jitless: true });

// partysocket copies each message into a MessageEvent, which React Native does not expose. Nothing listens for the copy.
if (!('MessageEvent' in globalThis)) Object.assign(globalThis, { MessageEvent: Event });
