import { Refusal } from "../utils/refusal.js";

/** Gives what `willPick(sources)` queued, and otherwise acts as a user who backs out. */
export const createLocalPicker = () => {
  const answers = [];
  const released = [];
  let interrupted = [];
  let isCameraAllowed = true;

  return {
    fromLibrary: async () => answers.shift() ?? [],
    fromCamera: async () => {
      if (!isCameraAllowed) throw new Refusal("photos.cameraDenied");
      return answers.shift() ?? [];
    },
    pending: async () => interrupted.splice(0),
    release: (source) => void released.push(source),
    released,
    willPick: (sources) => void answers.push(sources),
    pickedWhileClosed: (sources) => void (interrupted = [...sources]),
    denyCamera: () => void (isCameraAllowed = false),
  };
};
