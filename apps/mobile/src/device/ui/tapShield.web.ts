import { DOUBLE_TAP, type Tap } from '@railside/client/taps';

/**
 * Covers a tapped spot for as long as a second tap there is dropped. This keeps that tap from the
 * browser's own controls, such as a date field, and shows automation that the spot is not ready.
 */
export function shieldAfter({ x, y }: Tap): void {
  const { ms, reach } = DOUBLE_TAP;
  const shield = document.body.appendChild(document.createElement('div'));
  Object.assign(shield.style, {
    position: 'fixed',
    left: `${x - scrollX - reach - 1}px`,
    top: `${y - scrollY - reach - 1}px`,
    padding: `${reach + 1}px`,
    zIndex: '2147483647',
    cursor: 'pointer',
    userSelect: 'none',
  });
  // A press here must not take the focus from a field that the first tap has just opened.
  shield.addEventListener('mousedown', (event) => event.preventDefault());
  setTimeout(() => shield.remove(), ms);
}
