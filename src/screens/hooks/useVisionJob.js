import { useCallback, useEffect, useRef, useState } from "react";
import { useDispatch } from "react-redux";

const IDLE = { progress: null, error: null };

/**
 * Runs one vision thunk at a time, and cancels it when the view goes. `run(options => thunk)` resolves its result, or
 * null when it was cancelled or ended in `error`. `progress` is null until the work has begun.
 */
export const useVisionJob = () => {
  const dispatch = useDispatch();
  const [state, setState] = useState(IDLE);
  const running = useRef(null);

  const cancel = useCallback(() => {
    running.current?.abort();
    setState(IDLE);
  }, []);

  const run = useCallback(
    async (thunkFor) => {
      cancel();
      running.current = new AbortController();
      const { signal } = running.current;
      const show = (change) => signal.aborted || setState({ ...IDLE, ...change });
      try {
        const result = await dispatch(thunkFor({ signal, onProgress: (progress) => show({ progress }) }));
        show(IDLE);
        return signal.aborted ? null : result;
      } catch (error) {
        show({ error });
        return null;
      }
    },
    [cancel, dispatch]
  );

  useEffect(() => () => running.current?.abort(), []);

  return { ...state, run, cancel };
};
