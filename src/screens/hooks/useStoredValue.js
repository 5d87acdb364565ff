import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

/**
 * Runs a memoised thunk that reads the database, and again whenever `revision` changes. The last `value` stays until
 * the next arrives, so nothing flickers.
 */
export const useStoredValue = (thunk, revision) => {
  const dispatch = useDispatch();
  const [answer, setAnswer] = useState({ value: undefined, failed: false });
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(thunk).then(
      (value) => isCurrent && setAnswer({ value, failed: false }),
      () => isCurrent && setAnswer({ value: undefined, failed: true })
    );
    return () => void (isCurrent = false);
  }, [dispatch, thunk, revision, tries]);

  return { ...answer, retry: () => setTries(tries + 1) };
};
