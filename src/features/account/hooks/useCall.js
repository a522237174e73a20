import { useRef, useState } from 'react';
import { useApiErrorText } from '@/shared/api';

/** `run(task)` runs one call to the backend at a time, and puts its failure into `error` as words, until `forget()`. */
export function useCall() {
  const errorText = useApiErrorText();
  const running = useRef(false);
  const [{ busy, failure }, setState] = useState({ busy: false });

  async function run(task) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await task();
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, failure: error });
    } finally {
      running.current = false;
    }
  }

  const forget = () => setState((state) => ({ busy: state.busy }));

  return { run, forget, busy, failure, error: failure && errorText(failure) };
}
