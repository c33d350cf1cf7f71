import type { Area } from '../../navigation/routes';
import { TermsScreen } from '../account/TermsScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DownloadDataScreen } from './DownloadDataScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsArea: Area = {
  screens: {
    Settings: { component: SettingsScreen },
    ChangePassword: { component: ChangePasswordScreen },
    DownloadData: { component: DownloadDataScreen },
    DeleteAccount: { component: DeleteAccountScreen },
    Notifications: { component: NotificationsScreen },
    Terms: { component: TermsScreen },
  },
};
