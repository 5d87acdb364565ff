const vibrate = (pattern) => async () => void navigator.vibrate?.(pattern);

export const createHaptics = () => ({ tick: vibrate(8), success: vibrate([12, 60, 12]), warning: vibrate(40) });
