/** The address built into the app, or the page's own host, where in development the backend has its own port. */
export const findServerUrl = () => {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const port = process.env.EXPO_PUBLIC_SERVER_PORT;
  const { hostname, origin, protocol } = window.location;
  return port ? `${protocol}//${hostname}:${port}` : origin;
};
