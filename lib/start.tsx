import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { ServicesContext, type Services } from "./backend/services";

export function startApp(services: Services): void {
  const routes = require.context("../app");

  registerRootComponent(function Root() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
