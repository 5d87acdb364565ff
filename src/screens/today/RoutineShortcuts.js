export const RoutineShortcuts = () => null;
