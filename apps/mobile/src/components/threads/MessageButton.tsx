import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../controls/Button';

/** Opens the thread with a person. */
export function MessageButton({ userId, name }: { userId: string; name: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      small
      variant="secondary"
      icon="chatbubble-outline"
      label={t('threads.message', { name })}
      onPress={() => navigation.navigate('Thread', { userId })}
    />
  );
}
