import { ports } from "../../../dev/emulatorSettings";

type Interceptor = (deliver: () => Promise<Response>) => Promise<Response>;

const originalFetch = globalThis.fetch;
const interceptors = new Map<string, Interceptor>();
let isReachable = true;

/** Every request that the app has made to a callable in this test. */
export const callableRequests: { name: string; isWarmUp: boolean }[] = [];

const failRequest = () => Promise.reject(new TypeError("Network request failed"));

function fetchWithFaults(url: string, options: RequestInit) {
  const deliver = () => originalFetch(url, options);
  if (!url.includes(`:${ports.functions}/`)) return deliver();
  const name = url.split("/").at(-1);
  const isWarmUp = "warmUp" in JSON.parse(options.body as string).data;
  callableRequests.push({ name, isWarmUp });
  if (!isReachable) return failRequest();
  const interceptor = interceptors.get(name);
  if (isWarmUp || !interceptor) return deliver();
  interceptors.delete(name);
  return interceptor(deliver);
}

beforeEach(() => {
  globalThis.fetch = fetchWithFaults;
  interceptors.clear();
  callableRequests.length = 0;
  isReachable = true;
});

export function setCallablesReachable(value: boolean) {
  isReachable = value;
}

/** The next call fails without reaching the server. */
export const dropNextRequest = (name: string) => void interceptors.set(name, failRequest);

/** The server stores the next call, and its reply is lost. */
export const dropNextReply = (name: string) => void interceptors.set(name, (deliver) => deliver().then(failRequest));

/** The next call fails in the app but stays in flight. Resolves to the function that delivers it to the server. */
export const delayNextRequest = (name: string) =>
  new Promise<() => Promise<unknown>>((resolve) =>
    interceptors.set(name, (deliver) => {
      resolve(deliver);
      return failRequest();
    }),
  );

/** Resolves, once the server has stored the next call, to the function that delivers its reply. */
export const delayNextReply = (name: string) =>
  new Promise<() => void>((resolve) =>
    interceptors.set(name, async (deliver) => {
      const response = await deliver();
      return new Promise((reply) => resolve(() => reply(response)));
    }),
  );
