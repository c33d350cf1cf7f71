import type { ProviderProfile } from '@railside/domain/providers';
import type { ReactElement, ReactNode } from 'react';
import { useOwnProfile } from '../../api/providers';
import { invalidate } from '../../api/queryClient';
import { QueryView, Screen } from '../../components';

interface Props {
  title?: string;
  children: (profile: ProviderProfile) => ReactNode;
}

/** A screen about the signed-in provider, once their profile is loaded. */
export function OwnProfileScreen({ title, children }: Props): ReactElement {
  return (
    <Screen title={title} onRefresh={() => invalidate('providers', 'reviews')}>
      <QueryView query={useOwnProfile()}>{({ profile }) => profile && children(profile)}</QueryView>
    </Screen>
  );
}
