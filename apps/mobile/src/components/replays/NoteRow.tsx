import { noteTime, type LessonNote } from '@railside/domain/lessons';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { ListRow } from '../layout/ListRow';
import { NOTE_COLORS } from './marks';

interface Props extends PropsWithChildren {
  note: LessonNote;
  /** Pressing it plays that moment of the replay. */
  plays?: boolean;
  onPress?: () => void;
}

export function NoteRow({ note, plays, onPress, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const kind = t(`lessons.notes.${note.kind}`);
  return (
    <ListRow
      leading={
        <Text variant="row" color={NOTE_COLORS[note.kind]} style={styles.time}>
          {noteTime(note.atSec)}
        </Text>
      }
      title={note.text || kind}
      subtitle={note.text && note.kind !== 'note' ? kind : null}
      trailing={plays ? <Icon name="play-circle-outline" /> : undefined}
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}

const useStyles = makeStyles(({ size }) => ({ time: { minWidth: size.field } }));
