import { useEffect, useState } from 'react';
import { toast } from '../../../components';
import { useEngineState } from '../../../components/player';
import { startFollower, type RunningFollower } from '../../../device/call/follow/follower';
import { useShortcuts } from '../../../device/ui/shortcuts';
import { i18n } from '../../../i18n';
import type { Stream } from '../../../lib/call/ports';
import { Viewfinder, type ViewfinderState } from '../../../lib/call/viewfinder';
import type { RoomProps } from '../room/types';

const KEY_ZOOM = 1.25;

export const canFollow = startFollower !== null;

/** The view changes with every frame of the display, so each part takes only what it shows. */
export function useFinderState<Value>(
  { state }: Viewfinder,
  select: (state: ViewfinderState) => Value,
): Value {
  return useEngineState(state, select);
}

/** Looks for the horse in `stream`, and moves the view, for as long as Follow is on. */
function useFollower(finder: Viewfinder, stream: Stream | null): void {
  const on = useFinderState(finder, ({ mode }) => mode !== 'byHand');
  const [follower, setFollower] = useState<RunningFollower | null>(null);

  useEffect(() => {
    if (!on || !startFollower) return;
    let mounted = true;
    function giveUp(error: unknown): void {
      console.warn(error);
      if (!mounted) return;
      toast.error(i18n.t('call.follow.failed'));
      finder.stopFollowing();
    }
    const starting = startFollower(giveUp);
    starting.then((started) => mounted && setFollower(started), giveUp);
    return () => {
      mounted = false;
      setFollower(null);
      starting.then(
        (started) => started.stop(),
        () => undefined,
      );
    };
  }, [finder, on]);

  useEffect(() => follower?.watch(stream), [follower, stream]);

  useEffect(() => {
    finder.setFollower(follower);
    if (!follower) return;
    let frame = requestAnimationFrame(function draw() {
      frame = requestAnimationFrame(draw);
      finder.advance();
    });
    return () => cancelAnimationFrame(frame);
  }, [finder, follower]);
}

/** The coach's view of the rider, with its keys. Follow stays as they left it in the last lesson. */
export function useViewfinder({ call, view, devices: { preferences } }: RoomProps): {
  finder: Viewfinder;
  toggleFollow: () => void;
} {
  const [finder] = useState(() => {
    const made = new Viewfinder();
    if (canFollow && preferences.value.follow) made.follow();
    return made;
  });
  useFollower(finder, view.remote);

  const close = useFinderState(finder, ({ mode, zoom }) => mode === 'following' || zoom.scale > 1);
  useEffect(() => call.askForDetail('zoom', close), [call, close]);

  function toggleFollow(): void {
    const follow = finder.state.get().mode !== 'following';
    preferences.change({ follow });
    if (follow) finder.follow();
    else finder.stopFollowing();
  }
  const zoomIn = (): void => finder.zoomBy(KEY_ZOOM);
  useShortcuts({
    f: toggleFollow,
    F: toggleFollow,
    ArrowLeft: () => finder.nudge(-1, 0),
    ArrowRight: () => finder.nudge(1, 0),
    ArrowUp: () => finder.nudge(0, -1),
    ArrowDown: () => finder.nudge(0, 1),
    '+': zoomIn,
    '=': zoomIn,
    '-': () => finder.zoomBy(1 / KEY_ZOOM),
    '0': () => finder.showWhole(),
  });
  return { finder, toggleFollow };
}
