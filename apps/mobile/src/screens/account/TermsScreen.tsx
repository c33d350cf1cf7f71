import type { ReactElement } from 'react';
import { Screen, Section, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { Contact } from './parts';

const CLAUSES = ['safety', 'conduct', 'credits', 'privacy', 'leaving'] as const;

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.terms.title')}>
      {CLAUSES.map((clause) => (
        <Section key={clause} title={t(`account.terms.${clause}.title`)}>
          <Text color="secondary">{t(`account.terms.${clause}.text`)}</Text>
        </Section>
      ))}
      <Contact />
    </Screen>
  );
}
