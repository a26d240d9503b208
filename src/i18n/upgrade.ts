import { formatCount, formatInteger } from './countFormat';

export const upgradeStrings = {
  title: 'Make without limits',
  limitReached: (limit: number, collectionName: string): string =>
    `You have used all ${limit} free ${collectionName}.`,
  offer: 'Pay once to remove both limits. No subscription.',
  collections: { products: 'Products', materials: 'Materials' },
  usage: (count: number, limit: number): string => `${formatInteger(count)} of ${limit}`,
  freeFeatures: 'Every feature, export and backup stays free',
  loadingPrice: 'Getting the price…',
  buy: (price: string): string => `Buy for ${price}`,
  buying: 'Waiting for the store…',
  restore: 'Restore purchase',
  notices: {
    unavailable: 'Store unavailable, try later',
    cancelled: 'Cancelled. You were not charged.',
    pending: 'Your payment is pending. The limits lift as soon as the store approves it.',
    notPurchased: 'No earlier purchase was found for this store account.',
  },
  unlockedTitle: 'No more limits',
  unlockedMessage: 'Thank you! Add as many materials and products as you like.',
  continue: 'Continue',

  freePlan: 'Free plan',
  unlimitedPlan: 'Unlimited',
  materialUsage: (count: number, limit: number): string =>
    `${formatInteger(count)} of ${limit} materials`,
  productUsage: (count: number, limit: number): string =>
    `${formatInteger(count)} of ${limit} products`,
  unlimitedUsage: (materialCount: number, productCount: number): string =>
    `${formatCount(materialCount, 'material')} · ${formatCount(productCount, 'product')}`,
  upgrade: 'Upgrade',
  restoring: 'Asking the store…',
};
