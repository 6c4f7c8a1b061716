import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { defineAlertTask } from "./alerts/backgroundTask";
import { ServicesContext, type Services } from "./backend/services";

export function startApp(services: Services): void {
  const routes = require.context("../app");

  defineAlertTask(services);
  registerRootComponent(function Root() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
