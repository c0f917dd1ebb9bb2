import type { HttpsFunction } from "firebase-functions/https";

import { buildAppLinkUrl, magicLinkCodeSchema } from "../../../domain/account";

const RESPONSE_HEADERS = {
  "Cache-Control": "no-store",
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex",
};

const STYLES = `
body { display: grid; place-content: center; min-height: 90vh; margin: 0 24px; background: #F6F1E9; color: #17223B; font: 1rem/1.5 system-ui, sans-serif; text-align: center }
h1 { margin: 0; font: 1.9rem/1.3 Georgia, serif }
p { max-width: 22rem }
a { margin-top: 8px; padding: 12px 24px; border-radius: 12px; background: #9DC2E0; color: #17223B; font-weight: 600; text-decoration: none }
@media (prefers-color-scheme: dark) { body { background: #121826; color: #F1ECE3 } }`;

const INVALID_LINK_CONTENT = `<h1>That link is incomplete</h1>
<p>Go back to Tuckaway and ask for a new one.</p>`;

/** Mail scanners open links, so this page consumes nothing: it only passes the code to the app. */
export function sendLandingPage(...[request, response]: Parameters<HttpsFunction>): void {
  response.set(RESPONSE_HEADERS);
  if (request.method !== "GET" && request.method !== "HEAD") {
    response.set("Allow", "GET, HEAD").sendStatus(405);
    return;
  }
  // The schema admits only hexadecimal digits, so the code needs no escaping.
  const code = magicLinkCodeSchema.safeParse(request.query.code).data;
  if (code) response.send(buildPage(buildValidLinkContent(code)));
  else response.status(400).send(buildPage(INVALID_LINK_CONTENT));
}

function buildValidLinkContent(code: string): string {
  return `<h1>Nearly there</h1>
<p>Finish signing in on the phone or tablet where you asked for this link.</p>
<a href="${buildAppLinkUrl(code)}">Open Tuckaway</a>`;
}

function buildPage(content: string): string {
  return `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Tuckaway</title>
<style>${STYLES}</style>
${content}
</html>`;
}
