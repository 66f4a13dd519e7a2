// Hermes has no Intl.PluralRules, and i18next needs it for every count.
import 'intl-pluralrules';
import { config } from 'zod';

// Hermes compiles generated code slowly, so Zod's compiled parsers would cost more than they save.
config({ jitless: true });
