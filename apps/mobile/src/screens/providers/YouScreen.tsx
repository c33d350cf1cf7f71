import type { ProviderProfile } from '@railside/domain/providers';
import type { ReactElement } from 'react';
import { useOwnPage } from '../../api/providers';
import { useAvailability } from '../../api/slots';
import { Column, Columns, ListRow, Notice, Pill, Section, useIsSelected } from '../../components';
import { useTranslation } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { ReviewList } from '../reviews';
import { OwnProfileScreen } from './OwnProfileScreen';
import { ProfileHero } from './ProfileHero';
import { Standing } from './Standing';

function Overview({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { critiquePrice: critique, livePricePer30: live } = profile;
  const pageOn = !!useOwnPage().data?.url;
  const noHours = useAvailability().data?.slots.length === 0;
  return (
    <Columns>
      <Column>
        <ProfileHero provider={profile} />
        <Notice tone="good" icon="checkmark-circle-outline" message={t('providers.you.active')} />
        <ListRow
          icon="link-outline"
          title={t('providers.page.title')}
          subtitle={t(pageOn ? 'providers.page.on' : 'providers.page.off')}
          selected={useIsSelected('PublicPage', undefined)}
          onPress={() => navigation.navigate('PublicPage')}
        />
        <ListRow
          icon="pricetag-outline"
          title={t('providers.pricing.title')}
          subtitle={t('providers.you.prices', { critique, live })}
          selected={useIsSelected('Pricing', undefined)}
          onPress={() => navigation.navigate('Pricing')}
        />
        <ListRow
          icon="calendar-outline"
          title={t('providers.you.availability')}
          subtitle={t('providers.you.availabilityHint')}
          onPress={() => navigation.navigate('Availability')}
        >
          {noHours && <Pill tone="waiting" label={t('providers.you.noHours')} />}
        </ListRow>
        <ListRow
          icon="create-outline"
          title={t('providers.edit.title')}
          subtitle={t('providers.you.editHint')}
          selected={useIsSelected('Application', undefined)}
          onPress={() => navigation.navigate('Application')}
        />
        <ListRow
          icon="eye-outline"
          title={t('providers.you.preview')}
          selected={useIsSelected('Provider', { providerId: profile.id })}
          onPress={() => navigation.navigate('Provider', { providerId: profile.id })}
        />
      </Column>
      <Section title={t('reviews.title')}>
        <ReviewList providerId={profile.id} />
      </Section>
    </Columns>
  );
}

export function YouScreen(): ReactElement {
  return (
    <OwnProfileScreen width="wide">
      {(profile) =>
        profile.status === 'approved' ? (
          <Overview profile={profile} />
        ) : (
          <Standing profile={profile} />
        )
      }
    </OwnProfileScreen>
  );
}
