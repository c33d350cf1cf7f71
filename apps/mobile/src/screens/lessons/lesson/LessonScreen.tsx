import {
  isCalledOff,
  lessonTimes,
  OVERRUN_MS,
  providerHasAccess,
  type Lesson,
} from '@railside/domain/lessons';
import { providerEarning } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useLesson } from '../../../api/lessons';
import { invalidate } from '../../../api/queryClient';
import { QueryView, Screen } from '../../../components';
import { MessageButton } from '../../../components/threads/MessageButton';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { RecordingChoice, UnsentReplay } from '../../recording';
import { ReviewForm } from '../../reviews';
import { SinceLastLesson } from '../../students/SinceLastLesson';
import { credits, useSide } from '../parts/labels';
import { LessonHero } from '../parts/LessonHero';
import { useNow } from '../parts/useNow';
import { NewTimes } from '../series/sections';
import { BackToRoom, OpenActions, SettledActions } from './Actions';
import { Attendance } from './Attendance';
import { Notes } from './Notes';
import { Outcome, Unsettled } from './Outcome';
import { AccessEnded, ProviderBrief, RiderPlan } from './Plan';
import { WatchReplay } from './WatchReplay';
import { WrapUpSection } from './WrapUp';

function LessonPage({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const isRider = useSide() === 'rider';
  const { id, reason, priceCredits } = lesson;
  const coaching = !isRider && providerHasAccess(lesson, now);
  const stake = isRider
    ? t('booking.book.held', { count: priceCredits })
    : t('lessons.page.earns', { credits: credits(providerEarning(priceCredits)) });
  return (
    <>
      <LessonHero lesson={lesson} heading={reason ? t('lessons.one') : stake} />
      {reason ? (
        <Outcome lesson={lesson} reason={reason} />
      ) : (
        <Unsettled lesson={lesson} now={now} />
      )}
      {lesson.accessEnded && !reason && <AccessEnded lesson={lesson} />}
      {!reason && <NewTimes ids={[id]} />}
      <BackToRoom lesson={lesson} />
      {!lesson.accessEnded && (
        <MessageButton
          userId={isRider ? lesson.providerId : lesson.riderId}
          name={isRider ? lesson.providerName : lesson.riderName}
        />
      )}
      <UnsentReplay lessonId={id} />
      <WrapUpSection lesson={lesson} now={now} />
      <WatchReplay lesson={lesson} />
      <Notes lessonId={id} editable={coaching} />
      {!reason && <RecordingChoice lessonId={id} />}
      {isRider && <RiderPlan lesson={lesson} />}
      {coaching && (
        <ProviderBrief lesson={lesson} roomOpen={now < lessonTimes(lesson).end + OVERRUN_MS} />
      )}
      <SinceLastLesson lesson={lesson} />
      {lesson.status === 'completed' && <ReviewForm itemId={id} />}
      {reason && !isCalledOff(lesson) && <Attendance lesson={lesson} />}
      {reason ? <SettledActions lesson={lesson} /> : <OpenActions lesson={lesson} />}
    </>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('lessons.one')} onRefresh={() => invalidate('lessons', 'reviews')}>
      <QueryView query={useLesson(route.params.lessonId)}>
        {(lesson) => <LessonPage key={lesson.id} lesson={lesson} />}
      </QueryView>
    </Screen>
  );
}
