export const VisionHost = () => null;
