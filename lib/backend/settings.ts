export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

/** The Firebase project that this build talks to, or the names of the settings that it was built without. */
export function readSettings(): { settings: FirebaseSettings } | { missing: string[] } {
  // Expo fills a setting in only where its name is written out after `process.env.`.
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  if (apiKey && projectId && appId) return { settings: { apiKey, projectId, appId } };

  const byName = Object.entries({
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FIREBASE_APP_ID: appId,
  });
  return { missing: byName.filter(([, value]) => !value).map(([name]) => name) };
}
