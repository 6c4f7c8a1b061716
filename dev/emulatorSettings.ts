import { getEmulatorPorts, PROJECT_ID } from "./emulatorProject";
import { parsePortOffset } from "./portOffset";

export { PROJECT_ID };

export const LOOPBACK = "127.0.0.1";

export const PORT_OFFSET = parsePortOffset(process.env.MOHAR_PORT_OFFSET);

export const ports = getEmulatorPorts(PORT_OFFSET);

/** Points firebase-admin at the emulators. */
export const emulatorEnv = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  // Otherwise Google's libraries look for a cloud metadata server before their first call.
  METADATA_SERVER_DETECTION: "none",
};
