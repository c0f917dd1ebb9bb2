/** Firestore collections. Every document that belongs to a user has a `userId` field. */
export const COLLECTIONS = {
  users: "users",
  memories: "memories",
  corrections: "corrections",
  tasks: "tasks",
  questions: "questions",
  mediaFiles: "mediaFiles",
  textParts: "textParts",
  chunks: "chunks",
  checkpoints: "checkpoints",
  reminderDeliveries: "reminderDeliveries",
  magicLinks: "magicLinks",
  rateLimits: "rateLimits",
  tokenRevocations: "tokenRevocations",
  deletedAccounts: "deletedAccounts",
} as const;
