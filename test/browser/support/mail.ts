import { expect } from "@playwright/test";
import { LOOPBACK, ports, PROJECT_ID } from "../../../dev/emulatorSettings";

// Keeps the sockets out of fetch's pool, where a request could pick one up just as the emulator closes it.
const FETCH_OPTIONS = { headers: { Connection: "close" } };

/** The Auth emulator sends no mail; it lists the links that it would have sent. */
async function fetchPasswordLinks(email: string): Promise<string[]> {
  const response = await fetch(
    `http://${LOOPBACK}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
    FETCH_OPTIONS,
  );
  const { oobCodes } = await response.json();
  return oobCodes.filter((code) => code.email === email).map((code) => code.oobLink);
}

export const countPasswordMails = async (email: string) => (await fetchPasswordLinks(email)).length;

export async function setPasswordFromMail(email: string, password: string) {
  await expect.poll(() => countPasswordMails(email)).toBe(1);
  const link = new URL((await fetchPasswordLinks(email))[0]);
  link.searchParams.set("newPassword", password);
  expect((await fetch(link, FETCH_OPTIONS)).status).toBe(200);
}
