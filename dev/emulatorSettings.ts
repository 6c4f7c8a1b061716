import firebaseConfig from "../firebase.json";

const { auth, firestore, functions } = firebaseConfig.emulators;

// A project ID that starts with "demo-" keeps the Firebase tools away from every hosted project.
export const PROJECT_ID = "demo-mohar";

export const LOOPBACK = "127.0.0.1";

export const ports = { auth: auth.port, firestore: firestore.port, functions: functions.port };

/** Points firebase-admin at the emulators. */
export const emulatorEnv = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  // Otherwise Google's libraries look for a cloud metadata server before their first call.
  METADATA_SERVER_DETECTION: "none",
};
