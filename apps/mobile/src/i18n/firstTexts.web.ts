import { account as enAccount } from './en/account';
import { common as enCommon } from './en/common';
import { account as esAccount } from './es/account';
import { common as esCommon } from './es/common';

/** Only what the signed-out screens show. The rest comes with the signed-in app, in `allTexts.ts`. */
export const firstTexts = {
  en: { account: enAccount, common: enCommon },
  es: { account: esAccount, common: esCommon },
};
