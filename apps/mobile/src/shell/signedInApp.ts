export { DeleteAccountScreen, SignedIn } from './SignedIn';
