import { registerRootComponent } from "expo";
import { createElement } from "react";
import { MissingSettings } from "./components/MissingSettings";
import { connect } from "./lib/backend/connect";
import { readSettings } from "./lib/backend/settings";
import { startApp } from "./lib/start";

const found = readSettings();

if ("settings" in found) startApp(connect(found.settings));
else registerRootComponent(() => createElement(MissingSettings, { names: found.missing }));
