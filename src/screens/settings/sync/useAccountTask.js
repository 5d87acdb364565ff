import { useState } from "react";
import { useAttempt } from "../../hooks/useAttempt";

/** `run(thunk)` is `attempt`, with `busy` set while it waits for the server. */
export const useAccountTask = () => {
  const attempt = useAttempt();
  const [busy, setBusy] = useState(false);
  const run = async (thunk) => {
    setBusy(true);
    const result = await attempt(thunk);
    setBusy(false);
    return result;
  };
  return { busy, run };
};
