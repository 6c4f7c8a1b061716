import { cleanupAsync, render, type RenderResult } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { deleteApp, getApps } from "firebase/app";
import { connectAuthEmulator, signInWithEmailAndPassword } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";
import { Profiler } from "react";
import { LOOPBACK, ports, PROJECT_ID } from "../../../dev/emulatorSettings";
import { connect } from "../../../lib/backend/connect";
import { ServicesContext, type Services } from "../../../lib/backend/services";
import type { Member } from "../../support/company";
import { PASSWORD } from "./company";
import { reportRawText } from "./rawText";
import { routeContext } from "./routes";

export function connectToEmulators(): Services {
  const services = connect({ projectId: PROJECT_ID, apiKey: "any-key", appId: "any-app" });
  connectAuthEmulator(services.auth, `http://${LOOPBACK}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreLiteEmulator(services.db, LOOPBACK, ports.firestore);
  connectFirestoreEmulator(services.liveDb, LOOPBACK, ports.firestore);
  connectFunctionsEmulator(services.functions, LOOPBACK, ports.functions);
  return services;
}

// expo-router's renderRouter() installs fake timers, which would stop the Firebase SDK.
function renderRoutes(services: Services, path: string) {
  let view: RenderResult | undefined = undefined;
  view = render(
    <Profiler id="app" onRender={() => reportRawText(view?.toJSON())}>
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} location={path} />
      </ServicesContext>
    </Profiler>,
  );
}

/** Starts the app at `path`, with whatever session the phone's storage holds. */
export function launchApp(path = "/") {
  renderRoutes(connectToEmulators(), path);
}

export async function launchAppAs(user: Member, path = "/") {
  const services = connectToEmulators();
  await signInWithEmailAndPassword(services.auth, user.email, PASSWORD);
  renderRoutes(services, path);
}

/** Discards the UI and the Firebase instances. AsyncStorage and files remain. */
export async function terminateApp() {
  await cleanupAsync();
  await Promise.all(getApps().map(deleteApp));
  await globalThis.removeFirestoreListeners();
}
