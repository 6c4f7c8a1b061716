import { httpsCallable, type Functions } from "firebase/functions";

const PATIENCE_MS = 20_000;

export const call = async <Answer>(functions: Functions, name: string, data: object, timeout = PATIENCE_MS) =>
  (await httpsCallable<object, Answer>(functions, name, { timeout })(data)).data;
