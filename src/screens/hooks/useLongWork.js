import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";
import { useErrorText } from "../../components/app/useErrorText";

/**
 * For work that shows its progress, and whose failure must stay on screen to be read. `run(name, toThunk)` dispatches
 * `toThunk(onProgress)` and resolves `{ ok, value }`. `work` is `{ name, progress }` while it runs; `progress` is
 * undefined until the thunk reports some.
 */
export const useLongWork = () => {
  const dispatch = useDispatch();
  const errorText = useErrorText();
  const [work, setWork] = useState(null);
  const [error, setError] = useState(null);

  const run = useCallback(
    async (name, toThunk) => {
      const onProgress = (fraction) => {
        const progress = Math.round(fraction * 50) / 50;
        setWork((current) => (current?.progress === progress ? current : { name, progress }));
      };
      setError(null);
      setWork({ name });
      try {
        return { ok: true, value: await dispatch(toThunk(onProgress)) };
      } catch (cause) {
        if (!cause?.key) console.warn(cause);
        setError(cause);
        return { ok: false };
      } finally {
        setWork(null);
      }
    },
    [dispatch]
  );

  return { run, work, failure: errorText(error) };
};
