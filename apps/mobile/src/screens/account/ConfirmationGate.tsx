import { accountsApi, type Confirmations } from '@railside/domain/accounts';
import { HOUR } from '@railside/domain/core';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useConfirm, useServerInfo } from '../../api/account';
import { useOnline, useRouteQuery } from '../../api/hooks';
import { useLessons } from '../../api/lessons';
import { Button, ErrorNotice, SwitchRow } from '../../components';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useNow } from '../lessons/parts/useNow';
import { AccountPage } from './parts';

interface Statement {
  label: string;
  hint?: string;
  /** What ticking it tells the server. */
  confirms: Confirmations;
}

function useUnconfirmed(): Statement[] {
  const { t } = useTranslation();
  const user = useUser();
  const termsVersion = useServerInfo().data?.termsVersion ?? 0;
  const statements: Statement[] = [];
  if (user.adult === false) {
    const hint = user.role === 'rider' ? t('account.confirm.adultHint') : undefined;
    statements.push({ label: t('account.confirm.adult'), hint, confirms: { adult: true } });
  }
  if (user.termsVersion !== undefined && user.termsVersion < termsVersion) {
    const hint = t('account.confirm.termsHint', { version: termsVersion });
    statements.push({ label: t('account.confirm.terms'), hint, confirms: { termsVersion } });
  }
  return statements;
}

/** True until it is known, so that no question flashes up and goes. */
function useLessonIsNear(): boolean {
  const { data: [next] = [], isLoading } = useLessons();
  const now = useNow();
  return isLoading || (!!next && Date.parse(next.startAt) < now + HOUR);
}

interface Props {
  statements: Statement[];
  onPutOff: () => void;
}

function ConfirmationPage({ statements, onPutOff }: Props): ReactElement {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState<Record<string, boolean>>({});
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const body = statements.reduce<Confirmations>((all, one) => ({ ...all, ...one.confirms }), {});
  return (
    <AccountPage
      title={t('account.confirm.title')}
      explanation={body.termsVersion ? undefined : t('account.confirm.explain')}
    >
      {statements.map(({ label, hint }) => (
        <SwitchRow
          key={label}
          checkbox
          label={label}
          hint={hint}
          value={!!ticked[label]}
          onChange={(value) => setTicked({ ...ticked, [label]: value })}
        />
      ))}
      <ErrorNotice error={confirm.error} />
      <Button
        label={t('common.continue')}
        disabled={statements.some(({ label }) => !ticked[label])}
        busy={confirm.isPending}
        onPress={() => confirm.mutate({ body })}
      />
      {!!body.termsVersion && (
        <Button
          small
          variant="plain"
          label={t('account.signUp.read')}
          onPress={() => navigation.navigate('Terms')}
        />
      )}
      {/* On one bar of signal, the answer may hang as well as fail. */}
      {!confirm.isIdle && (
        <Button small variant="plain" label={t('account.confirm.later')} onPress={onPutOff} />
      )}
    </AccountPage>
  );
}

/**
 * Stands in for the tabs of an account that has something to confirm. It asks only while the server
 * answers and no lesson is near, and covers no other screen.
 */
export function ConfirmationGate({ children }: PropsWithChildren): ReactNode {
  const statements = useUnconfirmed();
  const online = useOnline();
  const { isSuccess: answering } = useRouteQuery('me', accountsApi.me);
  const [putOff, setPutOff] = useState(false);
  const lessonIsNear = useLessonIsNear();
  if (statements.length === 0 || !online || !answering || lessonIsNear || putOff) return children;
  // A tick for one version of the terms is not a tick for the next.
  const asked = JSON.stringify(statements.map(({ confirms }) => confirms));
  return <ConfirmationPage key={asked} statements={statements} onPutOff={() => setPutOff(true)} />;
}
