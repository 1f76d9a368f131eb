import { createContext, use, useSyncExternalStore } from 'react';
import type { DriverSession } from '../../core/session/driver-session';
import type { SessionState } from '../../core/session/session-manager';
import { useServices } from './services.context';

export const SessionContext = createContext<DriverSession | null>(null);

export function useSession(): DriverSession {
  const session = use(SessionContext);
  if (session === null) {
    throw new Error('useSession requires a signed-in driver');
  }
  return session;
}

export function useSessionState(): SessionState {
  const { sessions } = useServices();
  return useSyncExternalStore(sessions.subscribe, sessions.getState);
}
