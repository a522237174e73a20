import { useEffect, useState } from 'react';

/** The plans on sale, with the store's prices. `offers` is undefined until they arrive. */
export function useOffers(billing) {
  const [{ offers, failed = false }, setState] = useState({});
  useEffect(() => {
    if (failed) return;
    billing.offers().then(
      (found) => setState({ offers: found }),
      () => setState({ failed: true }),
    );
  }, [billing, failed]);
  return { offers, failed, retry: () => setState({}) };
}
