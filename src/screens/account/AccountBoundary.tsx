import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { FailureView } from "../../components/account/FailureView";
import { LoadingState } from "../../components/base/LoadingState";
import { AccountContext } from "../../hooks/account/useAccount";
import { useAccountRefresh } from "../../hooks/account/useAccountRefresh";
import { useMagicLinkRedemption } from "../../hooks/account/useMagicLinkRedemption";
import { useServices } from "../../hooks/useServices";
import type { Session } from "../../hooks/useSession";
import { SignedInApp } from "../../navigation/SignedInApp";
import {
  createSessionManager,
  type SessionManager,
} from "../../services/account/createSessionManager";
import { createQueryClient } from "../../services/queryClient";
import { setAppLocked, useAppLockStore } from "../../stores/appLockStore";
import { setAuthState, useAuthStore } from "../../stores/authStore";
import type { AuthUser } from "../../types/accountServices";
import { AppLockOverlay } from "./AppLockOverlay";
import { SignInScreen } from "./SignInScreen";

type AuthSwitchProps = { sessionManager: SessionManager };
type UserSessionProps = AuthSwitchProps & { user: AuthUser; session: Session };

/** The root of every screen: shows the signed-in app, the sign-in screen or a failure. */
export function AccountBoundary(): ReactNode {
  const services = useServices();
  const [sessionManager] = useState(() => createSessionManager(services, setAuthState));
  // Serves the mutations of the sign-in and lock screens; each session has its own client.
  const [queryClient] = useState(() => createQueryClient(services.errorReporter));

  useEffect(() => sessionManager.start(), [sessionManager]);
  useMagicLinkRedemption();

  return (
    <ErrorBoundary
      FallbackComponent={CrashView}
      onError={(error) => services.errorReporter.reportError(error)}
      // Nothing locks the app while CrashView is shown, so a restart locks it as a launch does.
      onReset={() => setAppLocked(useAppLockStore.getState().isEnabled)}
    >
      <QueryClientProvider client={queryClient}>
        <AuthSwitch sessionManager={sessionManager} />
      </QueryClientProvider>
    </ErrorBoundary>
  );
}

function AuthSwitch({ sessionManager }: AuthSwitchProps): ReactNode {
  const state = useAuthStore();
  switch (state.status) {
    case "loading":
      return <LoadingState message="Opening Tuckaway…" />;
    case "signingOut":
      return <LoadingState message="Clearing this device…" />;
    case "failed":
      return (
        <FailureView
          title="Tuckaway couldn't open"
          message="Its storage on this device isn't responding. Check that there's some free space, then try again."
          actionLabel="Retry"
          onAction={sessionManager.refreshState}
        />
      );
    case "signedOut":
      return <SignInScreen {...state} />;
    case "signedIn":
      return <UserSession key={state.user.id} {...state} sessionManager={sessionManager} />;
  }
}

function UserSession({ user, session, sessionManager }: UserSessionProps): ReactNode {
  useAccountRefresh(user);
  return (
    <AccountContext value={{ user, signOut: sessionManager.signOut }}>
      <AppLockOverlay>
        <SignedInApp session={session} />
      </AppLockOverlay>
    </AccountContext>
  );
}

function CrashView({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FailureView
      title="Something went wrong"
      message="Tuckaway hit a problem and had to stop. Everything you saved is safe."
      actionLabel="Restart Tuckaway"
      onAction={resetErrorBoundary}
    />
  );
}
