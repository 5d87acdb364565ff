export const Routines = () => null;
