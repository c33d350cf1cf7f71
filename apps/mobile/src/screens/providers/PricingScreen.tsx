import { lessonPrice } from '@railside/domain/lessons';
import {
  MAX_PRICE,
  MIN_PRICE,
  priceSchema,
  pricingSchema,
  providersApi,
  type Pricing,
  type ProviderProfile,
} from '@railside/domain/providers';
import { providerEarning } from '@railside/domain/wallet';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useProfileAction } from '../../api/providers';
import { useEarnings } from '../../api/wallet';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  NumberField,
  Text,
  toast,
  useDiscardGuard,
  useZodForm,
} from '../../components';
import { useTranslation } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import { inMoney } from '../wallet/money';
import { OwnProfileScreen } from './OwnProfileScreen';

const LONG_LESSON = 45;

function PriceCard({
  control,
  name,
}: {
  control: Control<Pricing>;
  name: keyof Pricing;
}): ReactElement {
  const { t } = useTranslation();
  const price = priceSchema.safeParse(useWatch({ control, name })).data;
  const rate = useEarnings().data;
  const longPrice = price && name === 'livePricePer30' && lessonPrice(price, LONG_LESSON);
  return (
    <Card>
      <NumberField
        control={control}
        name={name}
        label={t(`providers.pricing.${name}`)}
        suffix={t('providers.creditUnit', { count: price ?? 0 })}
      />
      <Text variant="row" color={price ? 'good' : 'secondary'} aria-live="polite">
        {price
          ? joinDetails(
              t('providers.pricing.takeHome', { count: providerEarning(price) }),
              rate && inMoney(providerEarning(price), rate),
            )
          : t('providers.pricing.range', { min: MIN_PRICE, max: MAX_PRICE })}
      </Text>
      {!!longPrice && (
        <Text variant="detail" color="secondary">
          {t('providers.pricing.longLesson', {
            minutes: LONG_LESSON,
            price: longPrice,
            earning: providerEarning(longPrice),
          })}
        </Text>
      )}
    </Card>
  );
}

function PricingForm({ profile }: { profile: ProviderProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const first = !profile.pricesSet;
  const rate = useEarnings().data;
  const { control, formState, handleSubmit } = useZodForm<Pricing, Pricing>(pricingSchema, {
    critiquePrice: profile.critiquePrice ?? undefined,
    livePricePer30: profile.livePricePer30 ?? undefined,
  });
  const guard = useDiscardGuard(formState.isDirty && !first);
  const save = useProfileAction(providersApi.setPrices, () => {
    toast.success(t(first ? 'providers.pricing.listed' : 'common.saved'));
    guard.release();
    if (first) navigation.navigate('Availability');
    else navigation.goBack();
  });
  return (
    <>
      {first && (
        <Notice
          tone="good"
          icon="shield-checkmark-outline"
          title={t('providers.pricing.approved')}
          message={t('providers.pricing.firstStep')}
        />
      )}
      <PriceCard control={control} name="critiquePrice" />
      <PriceCard control={control} name="livePricePer30" />
      {rate && <Text>{t('providers.pricing.creditPays', { money: inMoney(1, rate) })}</Text>}
      <Text variant="detail" color="secondary">
        {t('providers.pricing.terms', { percent: providerEarning(100) })}
      </Text>
      <ErrorNotice error={save.error} />
      <Button
        label={t('providers.pricing.save')}
        busy={save.isPending}
        onPress={handleSubmit((body) => save.mutate({ body }))}
      />
      {guard.dialog}
    </>
  );
}

export function PricingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OwnProfileScreen title={t('providers.pricing.title')}>
      {(profile) => <PricingForm profile={profile} />}
    </OwnProfileScreen>
  );
}
