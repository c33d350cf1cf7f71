import { currentLocale, i18n } from '../../i18n';
import { say } from './speech';

/** Plays where the other person's voice will. */
export function playTestSound(): Promise<void> {
  return say(i18n.t('call.say.testForCoach'), currentLocale());
}
