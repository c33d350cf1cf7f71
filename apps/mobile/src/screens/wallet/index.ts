import type { Area } from '../../navigation/routes';
import { EarningsScreen } from './EarningsScreen';
import { PayoutMethodScreen } from './PayoutMethodScreen';
import { BuyCreditsScreen, WalletScreen } from './WalletScreen';

export const walletArea: Area = {
  tabs: { Wallet: WalletScreen, Earnings: EarningsScreen },
  screens: {
    BuyCredits: { component: BuyCreditsScreen, only: 'rider' },
    PayoutMethod: { component: PayoutMethodScreen, only: 'provider' },
  },
};
