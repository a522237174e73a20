import { createContext, useContext, useEffect } from 'react';
import { reserveStorage } from '@/shared/platform/storageSpace';

const StoreContext = createContext(null);

export function JournalProvider({ store, children }) {
  useEffect(() => {
    reserveStorage();
  }, []);
  // The key keeps one user's screen state from reaching the next.
  return (
    <StoreContext key={store.userId} value={store}>
      {children}
    </StoreContext>
  );
}

export const useStore = () => useContext(StoreContext);
