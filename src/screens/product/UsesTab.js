export const UsesTab = () => null;
