import { NativeModules } from "react-native";

// jest-expo mocks the other native modules, expo-file-system with an in-memory file system.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-background-task", () => jest.requireActual("./backgroundTasks").backgroundTaskModule);

jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { executionEnvironment: "bare", expoConfig: jest.requireActual("../../../app.json").expo },
}));

jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => undefined),
}));

jest.mock("expo-notifications", () => jest.requireActual("./notifications").notificationsModule);

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

jest.mock("expo-task-manager", () => jest.requireActual("./backgroundTasks").taskManagerModule);

const createDialogModule = () => ({ open: jest.fn(), dismiss: jest.fn() });

Object.assign(NativeModules, {
  RNCDatePicker: createDialogModule(),
  RNCTimePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
});
