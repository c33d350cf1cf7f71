import { useState } from 'react';
import { useTranslation } from '../../../i18n';
import { useSlots } from '../hooks/useDevices';
import type { Shot } from './Inset';
import type { RoomProps } from './types';

/** Which picture fills the room and which is inset. The other person's is large until swapped. */
export function useShots({ seat, lesson, devices, view }: RoomProps): {
  large: Shot;
  small: Shot;
  swapped: boolean;
  swap: () => void;
} {
  const { t } = useTranslation();
  const [swapped, setSwapped] = useState(false);
  const name = seat === 'coach' ? lesson.riderName : lesson.providerName;
  const theirs = { stream: view.remote, label: t('call.room.pictureOf', { name }) };
  const { trouble } = useSlots(devices.capture).camera;
  const sent = !trouble && (seat === 'camera' || view.picture !== 'off');
  const own = {
    stream: sent ? devices.capture.stream : null,
    label: t('call.room.ownPicture'),
    mirror: view.facing === 'user',
  };
  // With no coach to look at, the rider's screen is more use for checking the framing.
  const ownIsLarge = swapped || (seat === 'camera' && !theirs.stream);
  const [large, small] = ownIsLarge ? [own, theirs] : [theirs, own];
  return { large, small, swapped, swap: () => setSwapped(!swapped) };
}
