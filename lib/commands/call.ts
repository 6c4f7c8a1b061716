import { httpsCallable, type Functions } from "firebase/functions";
import pTimeout from "p-timeout";

const DEFAULT_TIMEOUT_MS = 20_000;

/** `timeoutMs` includes the token refresh, which the SDK's own timeout does not. */
export async function call<Result>(functions: Functions, name: string, data: object, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const response = await pTimeout(httpsCallable<object, Result>(functions, name)(data), { milliseconds: timeoutMs });
  return response.data;
}
