import { useEffect, useState } from "react";

let loaded = null;

export const loadDeferred = async () => (loaded ??= await import("./deferred"));

/** The deferred module once `wanted` and loaded, else null. React.lazy would hold each screen back by 300 ms. */
export const useDeferred = (wanted = true) => {
  const [outcome, setOutcome] = useState({ module: loaded });
  const needed = wanted && !outcome.module;
  useEffect(() => {
    if (!needed) return;
    loadDeferred().then(
      (module) => setOutcome({ module }),
      (error) => setOutcome({ error })
    );
  }, [needed]);
  if (outcome.error) throw outcome.error;
  return wanted ? outcome.module : null;
};
