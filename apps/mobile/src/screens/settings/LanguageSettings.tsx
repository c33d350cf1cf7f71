import { LANGUAGES } from '@railside/domain/core';
import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useChangeProfile } from '../../api/account';
import { Button, ErrorNotice, Section, Segments, Text } from '../../components';
import { chooseLanguage, LANGUAGE_NAMES } from '../../services/account/language';
import { useUser } from '../../context/session';
import { currentLanguage, useTranslation } from '../../i18n';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** This device's language, and that of notifications where another device has set it otherwise. */
export function LanguageSettings(): ReactElement {
  const { t } = useTranslation();
  const language = currentLanguage();
  const ofAccount = useUser().language;
  const reporting = useIsFetching({ queryKey: ['device language'] }) > 0;
  const change = useChangeProfile();
  return (
    <Section title={t('account.settings.language')}>
      <Segments
        label={t('account.settings.language')}
        options={OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />
      {ofAccount !== language && !reporting && (
        <>
          <Text variant="detail" color="secondary">
            {t(`account.settings.notifiedIn.${ofAccount}`)}
          </Text>
          <ErrorNotice error={change.error} />
          <Button
            small
            variant="secondary"
            label={t('account.settings.notifyInThisLanguage')}
            busy={change.isPending}
            onPress={() => change.mutate({ body: { language } })}
          />
        </>
      )}
    </Section>
  );
}
