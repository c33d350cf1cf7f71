import { hasCode, isOffline } from '@railside/client/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, toast } from '../../../components';
import { ActionRow } from '../../../components/records/ActionRow';
import { useUser } from '../../../context/session';
import { i18n, useTranslation } from '../../../i18n';
import { errorMessage } from '../../../i18n/errors';
import { joinDetails } from '../../../i18n/format';
import type { AttachmentEntry } from '../../../lib/journal/types';
import type { AttachedFile } from '../../../lib/uploads/attachedFiles';
import { openAttachment, useAttachedFile } from '../../../services/uploads/attachments';
import { makeStyles } from '../../../theme';
import { AttachmentSheet } from './AttachmentSheet';

function whyAbsent(error: unknown): string {
  if (isOffline(error)) return i18n.t('files.state.needsSignal');
  return hasCode(error, 'not_found') ? i18n.t('files.state.notArrived') : errorMessage(error);
}

function stateText({ data, error }: UseQueryResult<AttachedFile>): string {
  const { t } = i18n;
  if (!data) return error ? whyAbsent(error) : t('files.state.fetching');
  if (data.refusal) return t('files.state.refused', { reason: errorMessage(data.refusal) });
  return t(data.unsent ? 'sync.unsynced' : 'files.state.kept');
}

interface Props {
  attachment: AttachmentEntry;
  /** Names its entry, in a list that has several entries' attachments. */
  about?: string;
}

export function AttachmentRow({ attachment, about }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const styles = useStyles();
  const [editing, setEditing] = useState(false);
  const { id, name, format } = attachment;
  const file = useAttachedFile(id);
  const title = name || t(`files.formats.${format}`);
  const open = (): void =>
    void openAttachment(user.id, attachment, title).catch((error: unknown) =>
      toast.error(whyAbsent(error)),
    );
  return (
    <>
      <ActionRow
        title={title}
        subtitle={joinDetails(about, stateText(file))}
        leading={
          <View aria-hidden style={styles.preview}>
            <Icon name={format === 'pdf' ? 'document-text-outline' : 'image-outline'} />
            {format === 'photo' && file.data && (
              <Image
                source={file.data.uri}
                cachePolicy="none"
                accessibilityLabel=""
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        }
        after={
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label={t('files.renameOrDelete', { name: title })}
            onPress={() => setEditing(true)}
          />
        }
        onPress={open}
      />
      {editing && <AttachmentSheet attachment={attachment} onClose={() => setEditing(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  preview: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
