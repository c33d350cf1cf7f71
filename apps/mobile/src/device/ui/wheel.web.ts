import { useEffect, useEffectEvent, useState, type RefCallback } from 'react';
import type { WheelListener } from './wheel';

/** How far a wheel turns, in pixels, to double the zoom. A trackpad's pinch reports far less. */
const DOUBLING = { wheel: 400, pinch: 70 };

/** Gives a ref for a view over which the wheel, or a trackpad's pinch, zooms in place of scrolling. */
export function useWheel(listener: WheelListener): RefCallback<unknown> | undefined {
  const [view, setView] = useState<unknown>(null);
  const turn = useEffectEvent(listener);
  useEffect(() => {
    if (!(view instanceof HTMLElement)) return;
    const heard = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = view.getBoundingClientRect();
      const growth = 2 ** (-event.deltaY / DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']);
      turn({ x: event.clientX - left, y: event.clientY - top }, growth);
    };
    // React's own wheel listener is passive, so it could not keep the page from scrolling.
    view.addEventListener('wheel', heard, { passive: false });
    return () => view.removeEventListener('wheel', heard);
  }, [view]);
  return setView;
}
