/** Notes each effect in `played`. */
export const createLocalHaptics = () => {
  const played = [];
  const play = (effect) => async () => void played.push(effect);
  return { played, tick: play("tick"), success: play("success"), warning: play("warning") };
};
