export const Thumbnail = () => null;
