import { readFileSync } from "node:fs";
import { expect, type Locator, type Page } from "@playwright/test";
import { parse } from "papaparse";
import type { AnyRecord } from "../../../domain/model";
import { PASSWORD } from "../../support/backend";

type Scope = Page | Locator;

export const getRecordPath = ({ kind, id }: AnyRecord) => `/${kind === "nfa" ? "nfa" : "request"}/${id}`;

/** The focused screen. Other screens stay mounted but are hidden from the accessibility tree. */
export const getScreen = (page: Page) => page.getByRole("main");

/** The topmost bottom sheet or picker. */
export const getSheet = (page: Page) => page.getByRole("dialog").last();

export const getButton = (scope: Scope, name: string | RegExp) => scope.getByRole("button", { name, exact: true });

export const getField = (scope: Scope, label: string) => scope.getByRole("textbox", { name: label, exact: true });

export const getRecordHeading = (page: Page) => getScreen(page).getByTestId("record-heading");

export const getRecordRows = (page: Page) => getScreen(page).getByTestId("record-row");

export const getTimelineEvents = (page: Page) => getScreen(page).getByTestId("timeline-event");

/** Everything that the app has stored, as one string. */
export const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

export const tapButton = (scope: Scope, name: string | RegExp) => getButton(scope, name).click();

export const openTab = (page: Page, name: string) => page.getByRole("link", { name, exact: true }).click();

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

export async function selectOption(page: Page, pickerLabel: string, optionLabel: string) {
  await tapButton(page, new RegExp(`^${pickerLabel}: `));
  await page.getByRole("dialog", { name: pickerLabel, exact: true }).waitFor();
  // A long list is virtualised, and has a search box.
  const searchBox = getSheet(page).getByRole("searchbox");
  if (await searchBox.isVisible()) await searchBox.fill(optionLabel);
  await getSheet(page).getByRole("radio", { name: optionLabel }).click();
  await expect(page.getByRole("dialog", { name: pickerLabel, exact: true })).toBeHidden();
}

/** Taps the sheet's button and waits for the command to succeed. */
export async function confirmSheet(page: Page, buttonName: string) {
  await tapButton(getSheet(page), buttonName);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await fillFields(page, { "Work e-mail": email, Password: password });
  await tapButton(page, "Sign in");
}

/** Starts from Home. */
export async function signOut(page: Page) {
  await tapButton(page, "Account");
  await tapButton(page, "Sign out");
}

export async function exportCsv(page: Page, reportName: string) {
  const download = page.waitForEvent("download");
  await tapButton(page, `Export ${reportName} as CSV`);
  const csv = readFileSync(await (await download).path(), "utf8");
  return parse<Record<string, string>>(csv, { header: true }).data;
}
