import type { KeyboardEvent } from 'react';

/** react-native-web lets Space press only buttons. These props add tabs, choices and switches. */
export const pressOnSpace: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, repeat, target, currentTarget: control } = event;
    if (key !== ' ' || target !== control || control.role === 'button') return;
    event.preventDefault();
    if (!repeat) control.click();
  },
};
