export { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
