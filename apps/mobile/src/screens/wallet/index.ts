import type { Area } from '../../navigation/routes';
import { EarningsScreen } from './EarningsScreen';
import { BuyCreditsScreen, WalletScreen } from './WalletScreen';

export const walletArea: Area = {
  tabs: { Wallet: WalletScreen, Earnings: EarningsScreen },
  screens: { BuyCredits: { component: BuyCreditsScreen, only: 'rider' } },
};
