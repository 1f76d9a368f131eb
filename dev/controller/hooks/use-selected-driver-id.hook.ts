import { useSyncExternalStore } from 'react';

function subscribeToHash(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** The selection is the URL's fragment, so it survives a reload. */
export function useSelectedDriverId(): string {
  return useSyncExternalStore(subscribeToHash, () =>
    window.location.hash.slice(1),
  );
}
