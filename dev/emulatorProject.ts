import firebaseConfig from "../firebase.json";

// A project ID that starts with "demo-" keeps the Firebase tools away from every hosted project.
export const PROJECT_ID = "demo-mohar";

/** The ports in firebase.json, each increased by `portOffset`. */
export function getEmulatorPorts(portOffset: number) {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  return {
    auth: auth.port + portOffset,
    firestore: firestore.port + portOffset,
    functions: functions.port + portOffset,
  };
}
