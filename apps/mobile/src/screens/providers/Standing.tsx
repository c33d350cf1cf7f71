import type { ProviderProfile } from '@railside/domain/providers';
import type { PropsWithChildren, ReactElement } from 'react';
import { Card, EmptyState, Text } from '../../components';
import { useTranslation } from '../../i18n';

const ICONS = {
  pending: 'hourglass-outline',
  rejected: 'document-text-outline',
  suspended: 'pause-circle-outline',
} as const;

/** Why a provider can't take work. Children are what they can do about it. */
export function Standing({
  profile: { status, statusReason },
  children,
}: PropsWithChildren<{ profile: ProviderProfile }>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'approved') return null;
  return (
    <EmptyState
      icon={ICONS[status]}
      title={t(`providers.standing.${status}.title`)}
      message={t(`providers.standing.${status}.message`)}
    >
      {!!statusReason && (
        <Card>
          <Text variant="label" color="accent">
            {t('providers.standing.reason')}
          </Text>
          <Text>{statusReason}</Text>
        </Card>
      )}
      {children}
    </EmptyState>
  );
}
