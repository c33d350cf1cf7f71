import { calendarFeedApi } from '@railside/domain/students';
import { useState, type ReactElement } from 'react';
import { serverUrl } from '../../api/client';
import { useAction } from '../../api/hooks';
import { useCalendarFeed } from '../../api/students';
import {
  Button,
  Card,
  Dialog,
  EmptyState,
  ErrorNotice,
  Notice,
  QueryView,
  Screen,
  Text,
  toast,
} from '../../components';
import { CopyLinkButton } from '../../components/controls/CopyLinkButton';
import { canSubscribe, subscribeTo } from '../../device/system/calendars';
import { useTranslation } from '../../i18n';

function Off(): ReactElement {
  const { t } = useTranslation();
  const turnOn = useAction(calendarFeedApi.turnOn, { invalidates: ['me'] });
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('students.feed.offTitle')}
      message={t('students.feed.offHint')}
    >
      <ErrorNotice error={turnOn.error} />
      <Button
        label={t('students.feed.turnOn')}
        busy={turnOn.isPending}
        onPress={() => turnOn.mutate({})}
      />
    </EmptyState>
  );
}

function On({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const revoke = useAction(calendarFeedApi.revoke, {
    invalidates: ['me'],
    onSuccess: () => setAsking(false),
  });
  return (
    <>
      <Card>
        <Text variant="label" color="secondary">
          {t('students.feed.link')}
        </Text>
        <Text selectable variant="detail" testID="feed-link">
          {url}
        </Text>
      </Card>
      {canSubscribe && (
        <Button
          icon="calendar-outline"
          label={t('students.feed.subscribe')}
          onPress={() => subscribeTo(url).catch(toast.error)}
        />
      )}
      <CopyLinkButton variant={canSubscribe ? 'secondary' : 'primary'} url={url} />
      <Text variant="detail" color="secondary">
        {t('students.feed.howTo')}
      </Text>
      <Notice tone="neutral" icon="lock-closed-outline" message={t('students.feed.private')} />
      <Button
        small
        variant="plainDanger"
        label={t('students.feed.revoke')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('students.feed.revokeTitle')}
        message={t('students.feed.revokeMessage')}
        confirmLabel={t('students.feed.revokeConfirm')}
        busy={revoke.isPending}
        error={revoke.error}
        onConfirm={() => revoke.mutate({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('students.feed.title')}>
      <QueryView query={useCalendarFeed()}>
        {({ url }) => (url ? <On url={serverUrl(url)} /> : <Off />)}
      </QueryView>
    </Screen>
  );
}
