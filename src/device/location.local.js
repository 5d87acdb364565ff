import { DEMO_POSITION } from "../data/demoPosition.js";

/** Set `granted` and `position`, or replace `getPosition`, to play another phone. */
export const createLocalLocation = () => {
  const location = {
    granted: true,
    position: DEMO_POSITION,
    requestPermission: async () => location.granted,
    getPosition: async () => location.position,
  };
  return location;
};
