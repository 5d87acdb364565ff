export const ExportSettings = () => null;
