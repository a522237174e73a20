import { useEffect, useState } from 'react';
import { Spinner } from './states';

/**
 * A component whose code is fetched when it is first shown.
 * `React.lazy` would do, but Suspense keeps its spinner up for 300 ms however soon the code arrives.
 * @param {() => Promise<Function>} load
 */
export function loadOnDemand(load) {
  let arrived = {};
  return function OnDemand(props) {
    const [{ Loaded, error }, setOutcome] = useState(arrived);
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (component) => setOutcome((arrived = { Loaded: component })),
        (failure) => setOutcome({ error: failure }),
      );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : <Spinner />;
  };
}
