import { hasCode } from '@railside/client/api';
import type { ReactElement } from 'react';
import { useMediaUrl } from '../../../api/media';
import { Button, Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { HorseEntry } from '../../../lib/journal/types';
import { useAppNavigation } from '../../../navigation/routes';

/** Says so when a horse has a photo that neither this device nor the server holds. */
export function MissingPhoto({ horse }: { horse: HorseEntry }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!hasCode(useMediaUrl(horse.photoKey).error, 'not_found')) return null;
  return (
    <Notice tone="waiting" icon="image-outline" message={t('sync.photoMissing')}>
      <Button
        small
        variant="secondary"
        label={t('sync.addPhotoAgain')}
        onPress={() => navigation.navigate('HorseForm', { horseId: horse.id })}
      />
    </Notice>
  );
}
