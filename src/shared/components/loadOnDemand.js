import { createElement, useEffect, useState } from 'react';
import { arrivedCode, laterCode } from '../laterCode';
import { Spinner } from './states';

/**
 * The component that app/laterCode.js exports under this name, fetched when it is first shown.
 * `React.lazy` would do, but Suspense keeps its spinner up for 300 ms however soon the code arrives.
 */
export function loadOnDemand(name) {
  return function OnDemand(props) {
    const [{ code, error }, setOutcome] = useState({ code: arrivedCode() });
    useEffect(() => {
      if (code) return;
      laterCode().then(
        (fetched) => setOutcome({ code: fetched }),
        (failure) => setOutcome({ error: failure }),
      );
    }, [code]);
    if (error) throw error;
    return code ? createElement(code[name], props) : <Spinner />;
  };
}
