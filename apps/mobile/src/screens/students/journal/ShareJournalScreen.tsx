import { smallPhotoUrl } from '@railside/domain/providers';
import {
  journalSharesApi,
  SHARED_DAYS_WITHOUT_LESSON,
  type Coach,
} from '@railside/domain/students';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { request } from '../../../api/client';
import { useHorse } from '../../../api/journal';
import { invalidate } from '../../../api/queryClient';
import { useCoaches, useJournalShares } from '../../../api/students';
import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  Notice,
  PagedItems,
  QueryView,
  Row,
  Screen,
  SwitchRow,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { openTab, useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { useHorseSync } from '../../lessons/booking/PlanFields';
import { MissingRecord } from '../../records/gates';

interface Props {
  horseId: string;
  coach: Coach;
  shared: boolean;
}

/** The switch shows what the server holds, so it never says "off" while the coach can still look. */
function CoachSwitch({ horseId, coach, shared }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const syncHorse = useHorseSync();
  const { userId, displayName: name } = coach;
  const change = useMutation({
    async mutationFn(share: boolean) {
      await syncHorse(horseId);
      const route = share ? journalSharesApi.share : journalSharesApi.takeBack;
      await request(route, { params: { horseId, providerId: userId } });
    },
    onSettled: () => invalidate('students'),
  });
  const state = change.isPending ? 'changing' : shared ? 'on' : 'off';
  return (
    <Card>
      <Row>
        <Avatar name={name} uri={smallPhotoUrl(coach)} />
        <Column grow>
          <SwitchRow
            label={name}
            hint={t(`students.share.${state}`)}
            value={shared}
            onChange={(share) => change.isPending || change.mutate(share)}
          />
        </Column>
      </Row>
      {change.variables !== shared && (
        <ErrorNotice error={change.error} onRetry={() => change.mutate(!shared)} />
      )}
      {shared && (
        <Button
          small
          variant="secondary"
          icon="eye-outline"
          label={t('students.share.preview', { name })}
          onPress={() => navigation.navigate('SharedJournal', { userId })}
        />
      )}
    </Card>
  );
}

export function ShareJournalScreen({ route }: ScreenProps<'ShareJournal'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { horseId } = route.params;
  const horse = useHorse(horseId);
  const [coaches, shares] = [useCoaches(), useJournalShares()];
  if (!horse) return <MissingRecord />;
  const noCoaches = (
    <EmptyState
      compact
      icon="people-outline"
      title={t('students.share.noCoaches')}
      message={t('students.share.noCoachesHint')}
    >
      <Button
        small
        label={t('lessons.list.findCoach')}
        onPress={() => openTab(navigation, 'Find')}
      />
    </EmptyState>
  );
  return (
    <Screen title={t('students.share.title')} onRefresh={() => invalidate('students')}>
      <Text>{t('students.share.intro', { horse: horse.name })}</Text>
      <QueryView compact query={shares}>
        {({ items }) => (
          <PagedItems
            query={coaches}
            empty={noCoaches}
            renderItem={(coach) => (
              <CoachSwitch
                key={coach.userId}
                horseId={horseId}
                coach={coach}
                shared={items.some(
                  (one) => one.horseId === horseId && one.providerId === coach.userId,
                )}
              />
            )}
          />
        )}
      </QueryView>
      <Notice
        icon="eye-outline"
        title={t('students.share.sees')}
        message={t('students.share.seesList', { days: SHARED_DAYS_WITHOUT_LESSON })}
      />
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        title={t('students.share.staysPrivate')}
        message={t('students.share.staysPrivateList')}
      />
    </Screen>
  );
}
