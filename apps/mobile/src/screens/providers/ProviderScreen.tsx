import type { ListedProvider } from '@railside/domain/providers';
import type { PropsWithChildren, ReactElement } from 'react';
import { useProvider } from '../../api/providers';
import { invalidate } from '../../api/queryClient';
import {
  Button,
  Column,
  GradientFrame,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '../../components';
import { BlockButton } from '../../components/safety/BlockButton';
import { MessageButton } from '../../components/threads/MessageButton';
import { useUser } from '../../context/session';
import { useTranslation } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { NextSlots } from '../lessons';
import { ReviewList } from '../reviews';
import { ProfileHero } from './ProfileHero';

interface OfferProps extends PropsWithChildren {
  offer: 'critique' | 'live';
  price: number;
}

function Offer({ offer, price, children }: OfferProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <Row>
        <Column grow gap="xxs">
          <Text variant="row">{t(`providers.offers.${offer}.name`)}</Text>
          <Text variant="detail" color="secondary">
            {t(`providers.offers.${offer}.detail`)}
          </Text>
        </Column>
        <Text variant="button" color="accent">
          {t('common.credits', { count: price })}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

function Profile({ provider }: { provider: ListedProvider }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rider = useUser().role === 'rider';
  const { id: providerId, displayName } = provider;
  return (
    <>
      <ProfileHero provider={provider} />
      {rider && <MessageButton userId={providerId} name={displayName} />}
      <GradientFrame>
        <Column gap="gutter">
          <Offer offer="critique" price={provider.critiquePrice}>
            {rider && (
              <Button
                label={t('providers.profile.requestCritique')}
                onPress={() => navigation.navigate('RequestCritique', { providerId })}
              />
            )}
          </Offer>
          <Offer offer="live" price={provider.livePricePer30}>
            <NextSlots providerId={providerId} />
            {rider && (
              <Button
                variant="secondary"
                label={t('providers.profile.bookLesson')}
                onPress={() => navigation.navigate('BookLesson', { providerId })}
              />
            )}
          </Offer>
        </Column>
      </GradientFrame>
      <Section title={t('providers.background')}>
        <Text color="secondary">{provider.background}</Text>
      </Section>
      <Section title={t('reviews.title')}>
        <ReviewList providerId={providerId} />
      </Section>
      {rider && (
        <Column gap="xxs">
          <Button
            small
            variant="plain"
            icon="flag-outline"
            label={t('safety.report.titles.profile')}
            onPress={() => navigation.navigate('Report', { kind: 'profile', id: providerId })}
          />
          <BlockButton id={providerId} name={displayName} onBlocked={() => navigation.goBack()} />
        </Column>
      )}
    </>
  );
}

export function ProviderScreen({ route }: ScreenProps<'Provider'>): ReactElement {
  const { t } = useTranslation();
  const query = useProvider(route.params.providerId);
  return (
    <Screen
      title={t('providers.profile.title')}
      onRefresh={() => invalidate('providers', 'lessons', 'reviews')}
    >
      <QueryView query={query}>{(provider) => <Profile provider={provider} />}</QueryView>
    </Screen>
  );
}
