import type { Area } from '../../navigation/routes';
import { ChangeEmailScreen } from './ChangeEmailScreen';
import { ConfirmEmailScreen } from './ConfirmEmailScreen';
import { EmailScreen } from './EmailScreen';
import { ResetLinkScreen } from './ResetLinkScreen';

export const mailArea: Area = {
  screens: {
    Email: { component: EmailScreen },
    ConfirmEmail: { component: ConfirmEmailScreen },
    ChangeEmail: { component: ChangeEmailScreen },
    ResetLink: { component: ResetLinkScreen },
  },
};
