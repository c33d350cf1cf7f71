import type { Lesson, LessonBrief } from '@railside/domain/lessons';
import { memo, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useLessonBrief } from '../../../api/lessons';
import { Column, ErrorNotice, IconButton, Pill, Row, Sheet, Text } from '../../../components';
import { YoungRiderPill } from '../../../components/safety/YoungRider';
import { HorseCard } from '../../../components/records';
import { useTranslation } from '../../../i18n';
import { makeStyles } from '../../../theme';
import { AccessEnded } from '../../lessons/lesson/Plan';
import { EmergencySheet } from './EmergencySheet';
import { Labelled } from './Labelled';
import { LastWrapUpBrief } from './LastWrapUpBrief';
import { NoteMarks, Notes } from './Notes';

const HOMEWORK_SHOWN = 3;

function Brief({ brief: { horse, goal } }: { brief: LessonBrief }): ReactElement {
  const { t } = useTranslation();
  const homework = horse?.items.filter((item) => item.homework).slice(0, HOMEWORK_SHOWN) ?? [];
  return (
    <>
      {!!horse?.cautions && (
        <Pill tone="waiting" label={t('call.panel.caution', { caution: horse.cautions })} />
      )}
      {!!goal && (
        <Labelled label={t('call.panel.goal')}>
          <Text>{goal}</Text>
        </Labelled>
      )}
      {homework.length > 0 && (
        <Labelled label={t('call.panel.homework')}>
          {homework.map(({ id, text, done }) => (
            <Text key={id} color={done ? 'secondary' : 'ink'}>
              {done ? `✓ ${text}` : text}
            </Text>
          ))}
        </Labelled>
      )}
    </>
  );
}

interface Props {
  lesson: Lesson;
  secondsIn: number;
}

/** The heading, with the way to help in an emergency, and the note buttons never scroll away. */
function OpenPanel({ lesson, secondsIn }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useLessonBrief(lesson.id);
  const { data: brief, error, refetch } = query;
  const [sheet, setSheet] = useState<'horse' | 'emergency' | null>(null);
  const close = (): void => setSheet(null);
  const horse = brief?.horse;
  const aboutHorse = t('call.panel.horseDetails', { name: horse?.name });

  return (
    <Column grow gap="sm" style={styles.panel}>
      <Row gap="xs">
        <Column grow gap="xxs">
          <Text variant="section" numberOfLines={1}>
            {horse?.name ?? lesson.riderName}
          </Text>
          {horse && (
            <Text variant="detail" color="secondary" numberOfLines={1}>
              {lesson.riderName}
            </Text>
          )}
          <YoungRiderPill name={lesson.youngRider} />
        </Column>
        {horse && (
          <IconButton
            icon="horse"
            fill="field"
            label={aboutHorse}
            onPress={() => setSheet('horse')}
          />
        )}
        <IconButton
          icon="medkit-outline"
          color="faultInk"
          fill="field"
          label={t('call.panel.emergency')}
          onPress={() => setSheet('emergency')}
        />
      </Row>
      <ScrollView contentContainerStyle={styles.scroll} tabIndex={0}>
        {brief ? <Brief brief={brief} /> : <ErrorNotice error={error} onRetry={refetch} />}
        <LastWrapUpBrief lessonId={lesson.id} />
        <Notes lessonId={lesson.id} />
      </ScrollView>
      <NoteMarks lessonId={lesson.id} secondsIn={secondsIn} />

      <Sheet visible={sheet === 'horse'} title={aboutHorse} onClose={close}>
        {horse && <HorseCard card={horse} />}
      </Sheet>
      <EmergencySheet visible={sheet === 'emergency'} brief={query} onClose={close} />
    </Column>
  );
}

/** The call's view changes several times a second while it connects, and none of that shows here. */
export const CoachPanel = memo(function CoachPanel(props: Props): ReactElement {
  const styles = useStyles();
  if (!props.lesson.accessEnded) return <OpenPanel {...props} />;
  return (
    <Column grow style={styles.panel}>
      <AccessEnded lesson={props.lesson} />
    </Column>
  );
});

const useStyles = makeStyles(({ space }) => ({
  panel: { paddingHorizontal: space.card, paddingVertical: space.gap },
  scroll: { gap: space.gap },
}));
