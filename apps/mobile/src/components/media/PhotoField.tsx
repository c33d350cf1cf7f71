import type { Audience } from '@railside/domain/media';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { addPhoto, sendPhotosSoon } from '../../services/uploads/photos';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Button, IconButton } from '../controls/Button';
import { Field } from '../forms/Field';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Layout';
import { MediaImage } from './MediaImage';
import { usePicking } from './usePicking';

interface Props {
  label: string;
  /** The photo's key. */
  value: string | null | undefined;
  onChange: (key: string | null) => void;
  audience?: Audience;
  error?: string;
  optional?: boolean;
  placeholder?: ReactNode;
}

export function PhotoField({
  value,
  onChange,
  audience = 'private',
  placeholder = <Icon name="image-outline" color="secondary" />,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation();
  const { id } = useUser();
  const styles = useStyles();
  const { pick, busy, notice } = usePicking('photo', async (file) => {
    onChange(await addPhoto(id, file, audience));
    sendPhotosSoon(id);
  });
  return (
    <Field {...field}>
      <Row>
        <View testID="photo-preview" style={styles.preview}>
          <MediaImage mediaKey={value} fallback={placeholder} />
        </View>
        <Button
          small
          grow
          variant="secondary"
          label={t(value ? 'media.photo.change' : 'media.photo.add')}
          busy={busy}
          onPress={pick}
        />
        {!!value && (
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('media.photo.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {notice}
    </Field>
  );
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
  preview: {
    width: size.avatarLarge,
    height: size.avatarLarge,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.field,
  },
}));
