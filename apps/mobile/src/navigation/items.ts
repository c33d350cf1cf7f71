import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** Choosing from a list closes the oldest screens beyond this many, so that they don't pile up. */
const MOST_OPEN = 12;

/** What a screen is about: the ids among its parameters. The rest only say how to show it. */
export function itemOf(params: object | undefined): string {
  const ids = Object.entries(params ?? {}).filter(([name, id]) => id && /(^i|I)d$/.test(name));
  return ids.sort().join();
}

interface Target {
  name?: string;
  params?: object;
}

export function isSameItem(one: Target | undefined, other: Target | undefined): boolean {
  return one?.name === other?.name && itemOf(one?.params) === itemOf(other?.params);
}

/**
 * Going to the screen that is already showing normally swaps its parameters. For another item this
 * opens a second screen instead, so that Back finds the first as it was left. Choosing an item that
 * is already open, from the list beside it, goes back to its screen.
 */
export function screenPerItem<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const target = action.payload as Target | undefined;
      if (action.type !== 'NAVIGATE') return stack.getStateForAction(state, action, options);

      let { routes } = state;
      const fromList = !!action.source && !routes.some(({ key }) => key === action.source);
      if (fromList) {
        const open = routes.findLastIndex((route) => isSameItem(route, target));
        routes =
          open >= 0
            ? routes.slice(0, open + 1)
            : routes.filter((_, place) => place === 0 || place > routes.length - MOST_OPEN);
      }
      const showing = routes.at(-1);
      const anotherItem = target?.name === showing?.name && !isSameItem(target, showing);
      return stack.getStateForAction(
        { ...state, routes, index: routes.length - 1 },
        anotherItem ? { ...action, type: 'PUSH' } : action,
        options,
      );
    },
  };
}
