import type { ProviderProfile } from '@railside/domain/providers';
import type { ReactElement, ReactNode } from 'react';
import { useOwnProfile } from '../../api/providers';
import { invalidate } from '../../api/queryClient';
import { QueryView, Screen } from '../../components';

interface Props {
  title?: string;
  width?: 'wide';
  children: (profile: ProviderProfile) => ReactNode;
}

/** A screen about the signed-in provider, once their profile is loaded. */
export function OwnProfileScreen({ title, width, children }: Props): ReactElement {
  return (
    <Screen title={title} width={width} onRefresh={() => invalidate('providers', 'reviews')}>
      <QueryView query={useOwnProfile()}>{({ profile }) => profile && children(profile)}</QueryView>
    </Screen>
  );
}
