import { seriesApi, type Series, type Week } from '@railside/domain/series';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAction, useRouteQuery } from '../../../api/hooks';
import { invalidate } from '../../../api/queryClient';
import { useSeries } from '../../../api/series';
import {
  Avatar,
  Button,
  Column,
  GradientFrame,
  ListRow,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayTime, formatMinutes, joinDetails } from '../../../i18n/format';
import { useAppNavigation, type ScreenProps } from '../../../navigation/routes';
import { PlanForm } from '../booking/PlanForm';
import { credits, timeInZone, useSide } from '../parts/labels';
import { ClockShifts } from './ClockShifts';
import { EndDialog } from './EndDialog';
import { otherName, rhythm, weekStanding } from './labels';
import { NewTimes } from './sections';
import { Waiting } from './Waiting';
import { WeekSheet } from './WeekSheet';

function Hero({ series }: { series: Series }): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const name = otherName(series, side);
  const price = credits(Math.min(series.priceCredits, series.askedCredits));
  const theirTime = side === 'rider' && timeInZone(series.usualAt, series.timezone);
  return (
    <GradientFrame>
      <Row>
        <Avatar name={name} />
        <Column grow gap="xxs">
          <Text variant="headline">{rhythm(series)}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails(name, formatMinutes(series.durationMin), price)}
          </Text>
          {!!theirTime && (
            <Text variant="detail" color="secondary">
              {t('lessons.theirTime', { time: theirTime, name })}
            </Text>
          )}
        </Column>
      </Row>
    </GradientFrame>
  );
}

function Weeks({ series }: { series: Series }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const side = useSide();
  const [chosenId, choose] = useState<string>();
  const chosen = series.weeks.find(({ id, hasLesson }) => id === chosenId && !hasLesson);
  const open = ({ id, hasLesson }: Week): void =>
    hasLesson ? navigation.navigate('Lesson', { lessonId: id }) : choose(id);
  if (series.weeks.length === 0) return null;
  return (
    <Section title={t('series.comingWeeks')}>
      {!series.endedBy && (
        <Text variant="detail" color="secondary">
          {t(`series.weeksHint.${side}`)}
        </Text>
      )}
      <View>
        {series.weeks.map((week) => (
          <ListRow
            key={week.id}
            variant="ruled"
            title={formatDayTime(week.startAt)}
            onPress={() => open(week)}
          >
            <Row wrap gap="xs">
              <Pill {...weekStanding(week, side)} />
              {week.moved && <Pill tone="neutral" label={t('series.moved')} />}
            </Row>
          </ListRow>
        ))}
      </View>
      {chosen && <WeekSheet week={chosen} onClose={() => choose(undefined)} />}
    </Section>
  );
}

function PlanSheet({ series, onClose }: { series: Series; onClose: () => void }): ReactElement {
  const { id, providerId } = series;
  const params = { id };
  // Emergency details are not kept once they leave the screen.
  const query = useRouteQuery('lessons', seriesApi.plan, { params }, { gcTime: 0 });
  const change = useAction(seriesApi.changePlan, { invalidates: ['lessons'] });
  return (
    <QueryView compact query={query}>
      {(plan) => <PlanForm {...{ id, plan, change, onClose }} replaysWith={providerId} />}
    </QueryView>
  );
}

function SeriesPage({ series }: { series: Series }): ReactElement {
  const { t } = useTranslation();
  const side = useSide();
  const [showing, show] = useState<'plan' | 'end'>();
  const close = (): void => show(undefined);
  const { endedBy, endMessage, askedCredits, priceCredits } = series;
  const name = otherName(series, side);
  if (endedBy) {
    const who = endedBy === 'unavailable' ? endedBy : endedBy === side ? 'you' : 'other';
    return (
      <>
        <Hero series={series} />
        <Notice tone="neutral" title={t(`series.ended.${who}`, { name })}>
          {!!endMessage && <Text>“{endMessage}”</Text>}
        </Notice>
        <Weeks
          series={{ ...series, weeks: series.weeks.filter(({ state }) => state === 'booked') }}
        />
      </>
    );
  }
  return (
    <>
      <Hero series={series} />
      {side === 'rider' && <Waiting series={series} />}
      <NewTimes ids={series.weeks.map(({ id }) => id)} />
      {side === 'rider' && <ClockShifts weeks={series.weeks} coach={name} />}
      {side === 'provider' && askedCredits > priceCredits && (
        <Notice tone="waiting" message={t('series.waiting.coachPrice', { name })} />
      )}
      <Weeks series={series} />
      {side === 'rider' && (
        <ListRow
          icon="horse"
          title={t('lessons.page.plan')}
          subtitle={t('series.planHint')}
          onPress={() => show('plan')}
        />
      )}
      <Button
        small
        variant="plainDanger"
        label={t('series.end.action')}
        onPress={() => show('end')}
      />
      {showing === 'plan' && <PlanSheet series={series} onClose={close} />}
      {showing === 'end' && <EndDialog series={series} onClose={close} />}
    </>
  );
}

export function SeriesScreen({ route }: ScreenProps<'Series'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('series.title')} onRefresh={() => invalidate('lessons')}>
      <QueryView query={useSeries(route.params.seriesId)}>
        {(series) => <SeriesPage key={series.id} series={series} />}
      </QueryView>
    </Screen>
  );
}
