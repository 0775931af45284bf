import {createContext, useContext} from 'react';

import type {Account} from '@/api/types';
import type {Session, SessionManager, SessionState} from '@/sync';

interface SessionContextValue {
  manager: SessionManager;
  state: SessionState;
}

export const SessionContext = createContext<SessionContextValue | null>(null);

function useSessionContext(): SessionContextValue {
  const value = useContext(SessionContext);
  if (!value) {
    throw new Error('The session hooks require a SessionContext provider.');
  }
  return value;
}

function useSignedInState(): {account: Account; session: Session} {
  const {state} = useSessionContext();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected status signedIn, but it is ${state.status}.`);
  }
  return state;
}

export function useSessionManager(): SessionManager {
  return useSessionContext().manager;
}

export function useSessionState(): SessionState {
  return useSessionContext().state;
}

export function useSession(): Session {
  return useSignedInState().session;
}

export function useAccount(): Account {
  return useSignedInState().account;
}
