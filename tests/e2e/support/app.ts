import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

/** Covers a cold start of the functions and their models. */
export const SERVER_TIMEOUT_MS = 90_000;

/** Screens underneath stay in the DOM, so text and test ids are matched only where visible. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function getHighlights(page: Page) {
  return page.getByTestId("highlight").filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

async function submitCredentials(page: Page, credentials, buttonName: string) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(credentials.email);
  await page.getByRole("textbox", { name: "Password" }).fill(credentials.password);
  await getButton(page, buttonName).click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Creates a new account through the sign-up form and returns its credentials. */
export async function signUp(page: Page) {
  const credentials = {
    email: `${randomUUID().slice(0, 8)}@tuckaway.test`,
    password: randomUUID(),
  };
  await page.goto("/");
  await getButton(page, "Create an account").click();
  await submitCredentials(page, credentials, "Create account");
  return credentials;
}

export async function signIn(page: Page, credentials) {
  await page.goto("/");
  await submitCredentials(page, credentials, "Sign in");
}

export async function openTab(page: Page, name: "Home" | "Ask" | "Tasks" | "Settings") {
  await page.getByRole("tab", { name, exact: true }).click();
}

export async function goBack(page: Page) {
  await getButton(page, "Back").click();
}

export async function startCapture(page: Page, kindLabel: string) {
  await page.getByRole("tablist").getByRole("button", { name: "Capture" }).click();
  await page.getByRole("dialog").getByRole("button", { name: kindLabel, exact: true }).click();
}

/** Starts on a tab and ends on the note's detail screen. */
export async function saveNote(page: Page, note: { body: string; title?: string; area?: string }) {
  await startCapture(page, "Note");
  if (note.title) await page.getByRole("textbox", { name: "Title" }).fill(note.title);
  await page.getByRole("textbox", { name: "Note", exact: true }).fill(note.body);
  if (note.area) await getButton(page, note.area).click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "More actions")).toBeVisible();
}

/** Starts on a list of memories and ends on the detail screen. */
export async function openMemory(page: Page, rowText: string) {
  await page
    .getByRole("button")
    .and(page.getByTestId("memory-row"))
    .filter({ hasText: rowText })
    .click();
  await expect(getButton(page, "More actions")).toBeVisible();
}

/** The status line on a detail screen. It is absent once the memory is ready. */
export function getMemoryStatus(page: Page) {
  return page.getByTestId("memory-status").filter({ visible: true });
}

/** Starts and ends on a detail screen. */
export async function waitUntilReady(page: Page, timeout = SERVER_TIMEOUT_MS) {
  await expect(getButton(page, "More actions")).toBeVisible();
  await expect(getMemoryStatus(page)).toBeHidden({ timeout });
}

/** Starts on Home and ends on the Search screen. */
export async function searchMemories(page: Page, query: string) {
  await getButton(page, "Search your memories").click();
  await page.getByRole("searchbox").or(page.getByRole("textbox")).fill(query);
}

/** Starts on a tab and ends on Ask, without waiting for the answer. */
export async function submitQuestion(page: Page, question: string) {
  await openTab(page, "Ask");
  await page.getByRole("textbox", { name: "Your question" }).fill(question);
  await getButton(page, "Send question").click();
}

/** Returns the card that holds the answer, or the "couldn't find" message. */
export async function askQuestion(page: Page, question: string) {
  await submitQuestion(page, question);
  const answer = page.getByTestId("exchange").filter({ hasText: question }).getByTestId("answer");
  await expect(answer).toBeVisible({ timeout: SERVER_TIMEOUT_MS });
  return answer;
}
