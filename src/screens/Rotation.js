export const Rotation = () => null;
