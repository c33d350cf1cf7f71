import { isSecondTap, type Tap } from '@railside/client/taps';

let last: (Tap & { control: Element }) | undefined;

/**
 * Drops the second click of a double click if another control has come under the pointer: the
 * first may have opened a dialog with its confirming button there, or closed one over an action.
 * A control that is clicked twice itself ignores the second click while it is busy.
 */
export function dropStrayClick(event: MouseEvent): void {
  const control = (event.target as Element).closest('a, button');
  // A click from the keyboard has a count of 0, and is never an accident.
  if (!control || event.detail === 0) return;
  const click = { x: event.clientX, y: event.clientY, at: event.timeStamp, control };
  if (control !== last?.control && isSecondTap(last, click)) {
    event.preventDefault();
    event.stopPropagation();
  } else last = click;
}
