// First, or Fast Refresh doesn't work on the web.
import "@expo/metro-runtime";
import Constants from "expo-constants";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { connect } from "../lib/backend/connect";
import { startApp } from "../lib/start";
import { getEmulatorPorts, PROJECT_ID } from "./emulatorProject";

// The emulators run on the computer that served the app.
const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? location.hostname;
const ports = getEmulatorPorts(Number(Constants.expoConfig?.extra?.portOffset));

const services = connect({ projectId: PROJECT_ID, apiKey: "any-key", appId: "any-app" });
connectAuthEmulator(services.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
connectFirestoreLiteEmulator(services.db, host, ports.firestore);
connectFirestoreEmulator(services.liveDb, host, ports.firestore);
connectFunctionsEmulator(services.functions, host, ports.functions);

startApp(services);
