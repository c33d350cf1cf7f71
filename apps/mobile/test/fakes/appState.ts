import { AppState, type AppStateStatus } from 'react-native';

/** Locks the phone, or brings the app back, through the listeners of React Native's own mock. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  [...calls].forEach(([type, listener], index) => {
    const { remove } = results[index]?.value as { remove: jest.Mock };
    if (type === 'change' && remove.mock.calls.length === 0) listener(state);
  });
}
