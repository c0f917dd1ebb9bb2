import { z } from "zod";

const configurationSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: z
    .url({ protocol: /^https$/ })
    .transform((url) => url.replace(/\/$/, "")),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
});

type AppConfiguration = z.infer<typeof configurationSchema>;

export function readAppConfiguration(): AppConfiguration {
  // Expo inlines a variable only where its name is written out in full.
  const result = configurationSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
  });
  if (!result.success) {
    throw new Error(
      `invalid build configuration; see .env.example\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
