import { createLocalBilling, TEST_STORE_KEY } from './local-billing';

export const billing = createLocalBilling(
  {
    // Looked up at each call: a browser that blocks storage throws on the name alone.
    getItem: (key) => localStorage.getItem(key),
    setItem: (key, value) => localStorage.setItem(key, value),
  },
  (listener) => {
    const onStorage = ({ key }: StorageEvent) => key === TEST_STORE_KEY && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
);
