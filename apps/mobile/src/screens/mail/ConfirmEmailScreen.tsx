import { SECOND } from '@railside/domain/core';
import { CONFIRMATION_CODE_LENGTH, mailApi } from '@railside/domain/mail';
import { useState, type ReactElement } from 'react';
import { isRefused } from '../../api/client';
import { useMailAction, useMailSettings } from '../../api/mail';
import { Button, ErrorNotice, QueryView, Screen } from '../../components';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AccountPage } from '../account/parts';
import { useNow } from '../lessons/parts/useNow';
import { CodeBoxes } from './CodeBoxes';

const RESEND_AFTER_SEC = 60;

function CodeForm(): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const confirm = useMailAction(mailApi.confirm);
  const submit = (typed: string): void =>
    confirm.mutate(
      { body: { code: typed } },
      { onError: (error) => isRefused(error) && setCode('') },
    );

  function onChange(typed: string): void {
    setCode(typed);
    if (confirm.isError) confirm.reset();
    if (typed !== code && typed.length === CONFIRMATION_CODE_LENGTH) submit(typed);
  }

  return (
    <>
      <CodeBoxes code={code} onChange={onChange} />
      <ErrorNotice error={confirm.error} />
      <Button
        label={t('mail.confirm.submit')}
        disabled={code.length < CONFIRMATION_CODE_LENGTH}
        busy={confirm.isPending}
        onPress={() => submit(code)}
      />
    </>
  );
}

function SendCode({ again }: { again: boolean }): ReactElement {
  const { t } = useTranslation();
  const send = useMailAction(mailApi.sendCode);
  const sinceSec = Math.ceil((useNow(SECOND) - send.submittedAt) / SECOND);
  const seconds = again && send.isSuccess ? RESEND_AFTER_SEC - sinceSec : 0;
  const label = again ? t('mail.confirm.resend') : t('account.forgot.submit');
  return (
    <>
      <ErrorNotice error={send.error} />
      <Button
        small={again}
        variant={again ? 'plain' : 'primary'}
        label={seconds > 0 ? t('mail.confirm.resendIn', { seconds }) : label}
        disabled={seconds > 0}
        busy={send.isPending}
        onPress={() => send.mutate({})}
      />
    </>
  );
}

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>): ReactElement {
  const { t } = useTranslation();
  const query = useMailSettings();
  if (!query.data) {
    return (
      <Screen>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const { email, confirmed, codeSentTo } = query.data;
  // Also where the mail's link was used, on any device.
  if (confirmed && !codeSentTo) {
    return (
      <AccountPage title={t('mail.confirm.done')} explanation={email}>
        <Button label={t('common.continue')} onPress={() => navigation.goBack()} />
      </AccountPage>
    );
  }
  return (
    <AccountPage
      title={t('mail.confirm.title')}
      explanation={codeSentTo ? t('mail.confirm.sentTo', { email: codeSentTo }) : email}
    >
      {!!codeSentTo && <CodeForm key={codeSentTo} />}
      <SendCode again={!!codeSentTo} />
      <Button
        small
        variant="plain"
        label={t('mail.confirm.wrongAddress')}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
    </AccountPage>
  );
}
