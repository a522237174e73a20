import { useEffect, useState } from 'react';
import { api } from '@/shared/api';
import { readSecret, writeSecret } from '@/shared/platform/secrets';

// It is no secret, but this is the only storage that there is before signing in.
const LAST_ANSWER = 'operator';

async function loadOperator(show) {
  show(JSON.parse(await readSecret(LAST_ANSWER)));
  const { data } = await api.get('/operator');
  show(data);
  await writeSecret(LAST_ANSWER, JSON.stringify(data));
}

/** Who runs the backend, as last heard. Null if it names nobody. @returns {{name: string, contact: string} | null} */
export function useOperator() {
  const [operator, setOperator] = useState(null);
  useEffect(() => {
    // Offline, the notice stands with what is known.
    loadOperator(setOperator).catch(() => {});
  }, []);
  return operator?.name ? operator : null;
}
