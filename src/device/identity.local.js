const SESSION_KEY = "syncSession";

/** Signs in with a carried key. `setPlatform(provider, token)` adds a prompt that gives `token`; null cancels it. */
export const createLocalIdentity = ({ preferences }) => {
  const platformTokens = new Map();
  return {
    allowsPlainHttp: false,
    providers: async () => [...platformTokens.keys(), "key"],
    signIn: async (provider) => platformTokens.get(provider),
    loadSession: () => preferences.get(SESSION_KEY),
    saveSession: (session) => preferences.set(SESSION_KEY, session),
    clearSession: () => preferences.remove(SESSION_KEY),
    setPlatform: (provider, token) => void platformTokens.set(provider, token),
  };
};
