import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** What a screen is about: the ids among its parameters. The rest only say how to show it. */
export function itemOf(params: object | undefined): string {
  const ids = Object.entries(params ?? {}).filter(([name, id]) => id && /(^i|I)d$/.test(name));
  return ids.sort().join();
}

/**
 * Going to the screen that is already showing normally swaps its parameters. For another item this
 * opens a second screen instead, so that Back finds the first as it was left.
 */
export function screenPerItem<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const showing = state.routes[state.index];
      const target = action.payload as { name?: string; params?: object } | undefined;
      const anotherItem =
        action.type === 'NAVIGATE' &&
        target?.name === showing?.name &&
        itemOf(target?.params) !== itemOf(showing?.params);
      return stack.getStateForAction(
        state,
        anotherItem ? { ...action, type: 'PUSH' } : action,
        options,
      );
    },
  };
}
