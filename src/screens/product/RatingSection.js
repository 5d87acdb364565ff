export const RatingSection = () => null;
