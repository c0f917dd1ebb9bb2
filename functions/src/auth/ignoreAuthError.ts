import { FirebaseAuthError } from "firebase-admin/auth";

/** Resolves with null if `call` fails with `errorCode`. */
export async function ignoreAuthError<Result>(
  call: Promise<Result>,
  errorCode: string,
): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === errorCode) return null;
    throw error;
  }
}
