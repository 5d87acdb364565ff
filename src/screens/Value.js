export const Value = () => null;
