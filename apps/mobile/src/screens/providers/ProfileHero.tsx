import {
  smallPhotoUrl,
  type ListedProvider,
  type ProviderProfile,
} from '@railside/domain/providers';
import type { ReactElement } from 'react';
import { Avatar, Column, Icon, Pill, Row, Text } from '../../components';
import { disciplineName } from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import { makeStyles, useTheme } from '../../theme';
import { ratingLabels } from './labels';

export function ProfileHero({
  provider,
}: {
  provider: ListedProvider | ProviderProfile;
}): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const styles = useStyles();
  const { kind, status } = provider;
  const rating = ratingLabels(provider);
  return (
    <Column>
      <Row gap="card">
        <Avatar name={provider.displayName} uri={smallPhotoUrl(provider)} size="thumbnail" />
        <Column grow gap="xs">
          <Text variant="headline" role="heading">
            {provider.displayName}
          </Text>
          {status === 'approved' ? (
            <>
              <Row gap="xs">
                <Icon name="shield-checkmark" size={size.iconSmall} />
                <Text variant="label" color="accent" style={styles.shrink}>
                  {t(`providers.checked.${kind}`)}
                </Text>
              </Row>
              <Row gap="xs" accessible role="img" aria-label={rating.spoken}>
                <Icon name="star" color="waiting" size={size.iconSmall} />
                <Text variant="label" color="secondary">
                  {rating.shown}
                </Text>
              </Row>
            </>
          ) : (
            <Text variant="label" color="secondary">
              {t(`providers.kinds.${kind}`)}
            </Text>
          )}
        </Column>
      </Row>
      <Row wrap gap="sm">
        {provider.disciplines.map((discipline) => (
          <Pill key={discipline} label={disciplineName(discipline)} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(() => ({ shrink: { flexShrink: 1 } }));
