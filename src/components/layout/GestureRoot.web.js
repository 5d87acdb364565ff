// A browser needs no root view, so launch need not load Gesture Handler.
export const GestureRoot = ({ children }) => children;
