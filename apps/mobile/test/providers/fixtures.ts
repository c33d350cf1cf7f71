import type { ListedProvider, ProviderProfile } from '@railside/domain/providers';

const id = '00000000-0000-4000-8000-000000000002';

export const listed: ListedProvider = {
  id,
  userId: id,
  displayName: 'Test Trainer',
  kind: 'trainer',
  disciplines: ['reining', 'ranch'],
  background: 'A background written for a test.',
  photoUrl: null,
  status: 'approved',
  pricesSet: true,
  critiquePrice: 20,
  livePricePer30: 40,
  ratingAvg: 4.88,
  ratingCount: 32,
};

export const profile: ProviderProfile = {
  ...listed,
  credentials: 'Credentials written for a test.',
  certificates: [],
  photoKey: '00000000-0000-4000-8000-0000000000aa',
  statusReason: null,
  appliedAt: '2027-01-01T00:00:00.000Z',
};
