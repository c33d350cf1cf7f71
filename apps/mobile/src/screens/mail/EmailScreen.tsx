import { MAIL_TOPICS, mailApi, type MailSettings, type MailTopic } from '@railside/domain/mail';
import type { ReactElement } from 'react';
import { useMailAction, useMailSettings } from '../../api/mail';
import {
  Button,
  ErrorNotice,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Section,
  SwitchRow,
  Text,
  toast,
} from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';

function TopicSwitch({ topic, on }: { topic: MailTopic; on: boolean }): ReactElement {
  const { t } = useTranslation();
  const choose = useMailAction(mailApi.choose);
  return (
    <SwitchRow
      label={t(`mail.topics.${topic}.name`)}
      hint={t(`mail.topics.${topic}.hint`)}
      value={choose.isPending ? choose.variables.body.on : on}
      onChange={(wanted) =>
        choose.mutate({ body: { topics: [topic], on: wanted } }, { onError: toast.error })
      }
    />
  );
}

function WaitingAddress({ email, confirmed, codeSentTo }: MailSettings): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const keep = useMailAction(mailApi.keepAddress);
  const changing = !!codeSentTo && codeSentTo !== email;
  if (confirmed && !changing) return null;
  const message = changing
    ? t('mail.change.waiting', { email: codeSentTo })
    : t('mail.unconfirmed');
  return (
    <Notice tone="waiting" icon="mail-unread-outline" message={message}>
      <Button
        small
        label={t('mail.confirm.title')}
        onPress={() => navigation.navigate('ConfirmEmail')}
      />
      {changing && (
        <Button
          small
          variant="plain"
          label={t('mail.change.cancel')}
          busy={keep.isPending}
          onPress={() => keep.mutate({})}
        />
      )}
      <ErrorNotice error={keep.error} />
    </Notice>
  );
}

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation();
  const query = useMailSettings();
  return (
    <Screen title={t('account.email')}>
      <QueryView query={query}>
        {(settings) => (
          <>
            <ListRow
              icon="mail-outline"
              title={t('mail.change.title')}
              subtitle={settings.email}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
            <WaitingAddress {...settings} />
            <Section title={t('mail.choose')}>
              <Text variant="detail" color="secondary">
                {t('mail.onlyUnseen')}
              </Text>
              {MAIL_TOPICS.map((topic) => (
                <TopicSwitch key={topic} topic={topic} on={settings.topics.includes(topic)} />
              ))}
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
