import { createContext, useContext } from "react";

export const DeviceContext = createContext(null);

/** For what a view needs from the phone while it renders, such as a photo's address. Actions go through thunks. */
export const useDevice = () => useContext(DeviceContext);
