import { inLanguage } from '@railside/domain/core';
import {
  clausesOf,
  TERMS_PARTS,
  termsApi,
  type Clause,
  type PublishedTerms,
  type TermsPart,
} from '@railside/domain/terms';
import { Fragment, type ReactElement } from 'react';
import { useRouteQuery } from '../../api/hooks';
import { QueryView, Screen, Section, Segments, Text } from '../../components';
import { currentLanguage, useTranslation } from '../../i18n';
import { formatWith } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { Contact } from './parts';

/** What stands until the operator publishes their own. */
const BUILT_IN = ['safety', 'conduct', 'credits', 'privacy', 'leaving'] as const;

function Clauses({ clauses }: { clauses: Clause[] }): ReactElement[] {
  return clauses.map(({ title, text }, index) => (
    <Fragment key={index}>
      {!!title && <Section title={title} />}
      {!!text && (
        <Text selectable color="secondary">
          {text}
        </Text>
      )}
    </Fragment>
  ));
}

interface PublishedProps {
  published: PublishedTerms;
  part: TermsPart;
  onChoose: (part: TermsPart) => void;
}

function Published({ published, part, onChoose }: PublishedProps): ReactElement {
  const { t } = useTranslation();
  const { version, publishedAt } = published;
  const date = formatWith(publishedAt, { day: 'numeric', month: 'long', year: 'numeric' });
  return (
    <>
      <Segments
        label={t('account.terms.title')}
        options={TERMS_PARTS.map((value) => ({ value, label: t(`account.terms.parts.${value}`) }))}
        value={part}
        onChange={onChoose}
      />
      <Text variant="detail" color="secondary">
        {t('account.terms.version', { version, date })}
      </Text>
      <Clauses clauses={clausesOf(inLanguage(published[part], currentLanguage()))} />
    </>
  );
}

export function TermsScreen({ navigation, route }: ScreenProps<'Terms'>): ReactElement {
  const { t } = useTranslation();
  // Never kept, so that nobody reads one version and accepts the next.
  const query = useRouteQuery('me', termsApi.get, { query: {} }, { gcTime: 0 });
  const builtIn = BUILT_IN.map((clause) => ({
    title: t(`account.terms.${clause}.title`),
    text: t(`account.terms.${clause}.text`),
  }));
  return (
    <Screen title={t('account.terms.title')}>
      <QueryView query={query}>
        {({ published }) =>
          published ? (
            <Published
              published={published}
              part={route.params?.part === 'privacy' ? 'privacy' : 'terms'}
              onChoose={(part) => navigation.setParams({ part })}
            />
          ) : (
            <Clauses clauses={builtIn} />
          )
        }
      </QueryView>
      <Contact />
    </Screen>
  );
}
