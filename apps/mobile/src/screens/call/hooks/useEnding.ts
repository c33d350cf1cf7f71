import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { ENDINGS, type Ending } from '../../../lib/call/view';
import type { ScreenProps } from '../../../navigation/routes';

type RoomScreen = ScreenProps<'Room' | 'ArenaCheck'>;

/** How the call ended. It is noted in the address, so that a reload does not call again unasked. */
export function useEnding(): [Ending | null, (ending: Ending | null) => void] {
  const { params } = useRoute<RoomScreen['route']>();
  const navigation = useNavigation<RoomScreen['navigation']>();
  const [ending, setEnding] = useState(ENDINGS.find((known) => known === params?.ended) ?? null);
  return [
    ending,
    (next) => {
      setEnding(next);
      navigation.setParams({ ended: next ?? undefined });
    },
  ];
}
