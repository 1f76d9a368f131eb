import { AppState, type AppStateStatus } from 'react-native';

const handlers = new Set<(state: AppStateStatus) => void>();

/** Gives the Jest preset's inert `AppState` mock a state and subscribers. */
export function installAppState() {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  handlers.forEach(handler => handler(state));
}
