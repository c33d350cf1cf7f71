import type { Area } from '../../navigation/routes';
import { ApplicationScreen } from './ApplicationScreen';
import { FindScreen } from './FindScreen';
import { PricingScreen } from './PricingScreen';
import { ProviderScreen } from './ProviderScreen';
import { PublicPageScreen } from './PublicPageScreen';
import { YouScreen } from './YouScreen';

export const providersArea: Area = {
  tabs: { Find: FindScreen, You: YouScreen },
  screens: {
    Provider: { component: ProviderScreen },
    Application: { component: ApplicationScreen, only: 'provider' },
    PublicPage: { component: PublicPageScreen, only: 'provider' },
    Pricing: { component: PricingScreen, only: 'provider' },
  },
};
