import { useEffect, useState } from 'react';

/**
 * Returns a dynamically imported module once it is loaded, and throws a load error to the nearest
 * error boundary. `React.lazy` would hold its fallback for 300 ms however fast the chunk loads.
 */
export function useLazyModule<Module>(loadModule: () => Promise<Module>): Module | undefined {
  const [result, setResult] = useState<{ module?: Module; error?: Error }>({});
  useEffect(() => {
    loadModule().then(
      (module) => setResult({ module }),
      (error: Error) => setResult({ error }),
    );
  }, [loadModule]);
  if (result.error) throw result.error;
  return result.module;
}
