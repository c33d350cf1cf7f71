// Importing this file adds the texts that a browser's first script leaves out.
import { en } from './en';
import { es } from './es';
import { i18n } from './index';

for (const [language, texts] of Object.entries({ en, es })) {
  i18n.addResourceBundle(language, 'translation', texts);
}
