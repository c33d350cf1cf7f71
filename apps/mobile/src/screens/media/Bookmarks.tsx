import { RECORD_LIMITS } from '@railside/domain/records';
import { useMemo, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useBookmarks } from '../../api/journal';
import {
  Button,
  Card,
  Column,
  DeleteInSheet,
  IconButton,
  Row,
  Section,
  Sheet,
  Text,
  TextField,
  Touchable,
  useFormDraft,
  useZodForm,
} from '../../components';
import type { TimelineMark } from '../../components/player';
import { KeptTextNotice } from '../../components/records/KeptTextNotice';
import { useWrite } from '../../components/records/useWrite';
import { useTranslation } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { editBasis } from '../../lib/journal/editBasis';
import type { BookmarkEntry } from '../../lib/journal/types';
import { makeStyles, useTheme } from '../../theme';

const noteSchema = z.object({ note: z.string().trim().max(RECORD_LIMITS.itemText) });

export function useBookmarkMarks(rideId: string): TimelineMark[] {
  const color = useTheme().colors.highlight;
  const bookmarks = useBookmarks(rideId);
  return useMemo(() => bookmarks.map(({ atSec }) => ({ sec: atSec, color })), [bookmarks, color]);
}

interface SheetProps {
  bookmark: BookmarkEntry;
  onClose: () => void;
}

/** Closing it in any way saves the note, so nothing typed is lost. */
export function BookmarkSheet({ bookmark, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { write, busy } = useWrite();
  // Saving against the bookmark as it opened keeps a note that another phone syncs in meanwhile.
  const [opened] = useState(bookmark);
  const form = useZodForm(noteSchema, { note: bookmark.note ?? '' });
  const draft = useFormDraft(`bookmark/${opened.id}`, form, { original: opened });
  const close = (): void => {
    draft.clear();
    onClose();
  };
  const save = (): void =>
    void form.handleSubmit(({ note }) => {
      const fields = { note: note || null };
      const seen = editBasis(draft.original ?? opened, opened, fields);
      return write((journal) => journal.update(seen, fields).then(close));
    })();
  return (
    <Sheet
      visible
      keepsText
      title={t('media.player.bookmarkAt', { time: formatClock(bookmark.atSec) })}
      onClose={save}
    >
      <TextField
        optional
        multiline
        control={form.control}
        name="note"
        label={t('media.player.note')}
        placeholder={t('media.player.notePlaceholder')}
        limit={RECORD_LIMITS.itemText}
      />
      <Button label={t('common.done')} busy={busy} onPress={save} />
      <DeleteInSheet
        question={t('records.deleteBookmark')}
        onDelete={() => write((journal) => journal.remove(opened).then(close))}
      />
    </Sheet>
  );
}

interface ListProps {
  rideId: string;
  onShow: (bookmark: BookmarkEntry) => void;
  onEdit: (bookmark: BookmarkEntry) => void;
}

export function BookmarkList({ rideId, onShow, onEdit }: ListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bookmarks = useBookmarks(rideId);
  return (
    <Section title={t('media.player.bookmarks')}>
      {bookmarks.length === 0 && <Text color="secondary">{t('media.player.noBookmarks')}</Text>}
      {bookmarks.map((bookmark) => {
        const time = formatClock(bookmark.atSec);
        return (
          <Card flush key={bookmark.id} testID="bookmark">
            <Row gap="xxs" style={styles.row}>
              <Touchable style={styles.jump} onPress={() => onShow(bookmark)}>
                <Text variant="row" color="highlight" style={styles.time}>
                  {time}
                </Text>
                <Text color={bookmark.note ? 'ink' : 'secondary'} style={styles.note}>
                  {bookmark.note || t('media.player.noNote')}
                </Text>
              </Touchable>
              <IconButton
                icon="create-outline"
                label={t('media.player.editBookmark', { time })}
                onPress={() => onEdit(bookmark)}
              />
            </Row>
            {!!bookmark.keptText?.length && (
              <Column style={styles.kept}>
                <KeptTextNotice entry={bookmark} />
              </Column>
            )}
          </Card>
        );
      })}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { paddingRight: space.xs },
  jump: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.card,
  },
  time: { fontVariant: ['tabular-nums'] },
  note: { flex: 1 },
  kept: { padding: space.sm, paddingTop: 0 },
}));
