import { emulatorEnv } from "./emulatorSettings";

Object.assign(process.env, emulatorEnv);
