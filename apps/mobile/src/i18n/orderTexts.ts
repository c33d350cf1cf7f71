// Importing this file adds the texts of orders, which a phone's bundle must not hold.
import { orders as en } from './en/orders';
import { orders as es } from './es/orders';
import { i18n } from './index';

for (const [language, orders] of Object.entries({ en, es })) {
  i18n.addResourceBundle(language, 'translation', { orders });
}
