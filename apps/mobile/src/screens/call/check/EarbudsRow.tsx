import { useState, type ReactElement } from 'react';
import { Button, IconButton, Row } from '../../../components';
import type { CallAudio } from '../../../device/call/callAudio';
import { say } from '../../../device/call/speech';
import { currentLocale, useTranslation } from '../../../i18n';
import { CheckRow } from './CheckRow';

const VERDICTS = {
  untried: 'untried',
  asking: 'untried',
  heard: 'good',
  unheard: 'warning',
} as const;

export function EarbudsRow({ audio }: { audio: CallAudio }): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState<keyof typeof VERDICTS>('untried');
  const play = (): void => {
    audio.route(false);
    setStage('asking');
    void say(t('call.say.test'), currentLocale());
  };
  return (
    <CheckRow
      verdict={VERDICTS[stage]}
      title={t('call.check.earbuds.title')}
      advice={t(`call.check.earbuds.${stage}`)}
      trailing={
        <IconButton icon="play" fill="field" label={t('call.check.earbuds.play')} onPress={play} />
      }
    >
      {stage === 'asking' && (
        <Row>
          <Button
            small
            grow
            variant="secondary"
            label={t('call.check.earbuds.no')}
            onPress={() => setStage('unheard')}
          />
          <Button
            small
            grow
            label={t('call.check.earbuds.yes')}
            onPress={() => setStage('heard')}
          />
        </Row>
      )}
    </CheckRow>
  );
}
