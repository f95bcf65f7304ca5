/** The app's own page has its permissions, but no switch for location services. */
export type SettingsPage = 'app' | 'locationServices';

/** Resolves to directions where the page cannot be opened. */
export type OpenSystemSettings = (page: SettingsPage) => Promise<string | null>;
