import { smallPhotoUrl, type ListedProvider } from '@railside/domain/providers';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Avatar, Card, Column, Icon, Row, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { formatDayTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { disciplineName, ratingLabels } from './labels';

interface Props {
  provider: ListedProvider;
  nextFreeAt: string | undefined;
}

export function ProviderCard({ provider, nextFreeAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { id, displayName, critiquePrice } = provider;
  const disciplines = joinDetails(...provider.disciplines.map(disciplineName));
  const rating = ratingLabels(provider);
  const nextFree = nextFreeAt && formatDayTime(nextFreeAt);
  return (
    <Card
      light
      style={styles.card}
      onPress={() => navigation.navigate('Provider', { providerId: id })}
    >
      <Avatar
        name={displayName}
        uri={smallPhotoUrl(provider)}
        size={width / fontScale < size.narrow ? 'avatar' : 'avatarLarge'}
      />
      <Column grow gap="xxs">
        <Row gap="xs">
          <Text variant="row" color="inkOnLight" numberOfLines={2} style={styles.shrink}>
            {displayName}
          </Text>
          <View role="img" aria-label={t(`providers.checked.${provider.kind}`)}>
            <Icon name="shield-checkmark" color="primary" size={size.iconSmall} />
          </View>
        </Row>
        <Text variant="detail" color="secondaryOnLight" numberOfLines={2}>
          {disciplines}
        </Text>
        <Row
          gap="xs"
          align="flex-start"
          role="img"
          aria-label={joinDetails(
            rating.spoken,
            nextFree && t('providers.find.nextFree', { when: nextFree }),
          )}
        >
          <Icon name="star" color="starOnLight" size={size.iconSmall} />
          <Text variant="detail" color="secondaryOnLight" style={styles.shrink}>
            {joinDetails(rating.shown, nextFree)}
          </Text>
        </Row>
      </Column>
      <Column
        gap="xxs"
        align="flex-end"
        role="img"
        aria-label={t('providers.find.critiqueFor', { count: critiquePrice })}
      >
        <Text variant="headline" color="inkOnLight">
          {critiquePrice}
        </Text>
        <Text variant="caption" color="secondaryOnLight">
          {t('providers.creditUnit', { count: critiquePrice })}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.gap + space.xxs },
  shrink: { flexShrink: 1 },
}));
