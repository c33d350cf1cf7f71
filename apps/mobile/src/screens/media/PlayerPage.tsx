import { useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen, usePageStyle } from '../../components';

interface Props {
  title: string;
  /** `showPlayer` scrolls back up, for a row further down that plays a moment. */
  children: (showPlayer: () => void) => ReactNode;
}

/** A page with a player at its top. */
export function PlayerPage({ title, children }: Props): ReactElement {
  const [page, setPage] = useState<ComponentRef<typeof ScrollView> | null>(null);
  return (
    <Screen title={title} scroll={false}>
      <ScrollView
        ref={setPage}
        contentContainerStyle={usePageStyle()}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        {children(() => page?.scrollTo({ y: 0 }))}
      </ScrollView>
    </Screen>
  );
}
