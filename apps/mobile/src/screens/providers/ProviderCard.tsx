import { smallPhotoUrl, type ListedProvider } from '@railside/domain/providers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Column, Icon, Row, Text, useIsSelected } from '../../components';
import { disciplineName } from '../../components/records/labels';
import { useTranslation } from '../../i18n';
import { formatDayTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { makeStyles, useTheme } from '../../theme';
import { ratingLabels } from './labels';

interface Props {
  provider: ListedProvider;
  nextFreeAt: string | undefined;
}

function Fact(props: { label: string; value: string; spoken: string }): ReactElement {
  return (
    <View accessible role="img" aria-label={props.spoken}>
      <Text variant="caption" color="secondaryOnLight">
        {props.label}
      </Text>
      <Text variant="label" color="inkOnLight">
        {props.value}
      </Text>
    </View>
  );
}

export function ProviderCard({ provider, nextFreeAt }: Props): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { id, displayName, kind, critiquePrice, livePricePer30 } = provider;
  const rating = ratingLabels(provider);
  const when = nextFreeAt && formatDayTime(nextFreeAt);
  return (
    <Card
      light
      selected={useIsSelected('Provider', { providerId: id })}
      style={styles.card}
      onPress={() => navigation.navigate('Provider', { providerId: id })}
    >
      <Row>
        <Avatar name={displayName} uri={smallPhotoUrl(provider)} size="avatar" />
        <Column grow gap="xxs">
          <Row gap="xs">
            <Text variant="row" color="inkOnLight" numberOfLines={2} style={styles.shrink}>
              {displayName}
            </Text>
            <View role="img" aria-label={t(`providers.checked.${kind}`)}>
              <Icon name="shield-checkmark" color="primary" size={size.iconSmall} />
            </View>
          </Row>
          <Text variant="detail" color="secondaryOnLight" numberOfLines={2}>
            {joinDetails(t(`providers.kinds.${kind}`), ...provider.disciplines.map(disciplineName))}
          </Text>
          <Row gap="xxs" role="img" aria-label={rating.spoken}>
            <Icon name="star" color="starOnLight" size={size.iconSmall} />
            <Text variant="detail" color="secondaryOnLight">
              {rating.shown}
            </Text>
          </Row>
        </Column>
      </Row>
      <Row wrap align="flex-start" style={styles.facts}>
        <Fact
          label={t('providers.find.critique')}
          value={t('common.credits', { count: critiquePrice })}
          spoken={t('providers.find.critiqueFor', { count: critiquePrice })}
        />
        <Fact
          label={t('providers.find.live')}
          value={t('common.credits', { count: livePricePer30 })}
          spoken={t('providers.find.liveFor', { count: livePricePer30 })}
        />
        {!!when && (
          <Fact
            label={t('providers.find.next')}
            value={when}
            spoken={t('providers.find.nextFree', { when })}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.sm, padding: space.gap + space.xxs },
  facts: { columnGap: space.gutter, rowGap: space.xs },
  shrink: { flexShrink: 1 },
}));
