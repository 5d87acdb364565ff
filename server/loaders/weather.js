export const loadWeather = async () => ({ loaded: 0, skipped: [] });
