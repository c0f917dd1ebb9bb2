import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { SwitchRow } from "../../components/account/SettingsRows";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useAccount } from "../../hooks/account/useAccount";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";
import { useShowError } from "../../hooks/useShowError";

const PROFILE_QUERY_KEY = ["profile"];

/** The server sends these e-mails, so the setting is read and written only there. */
export function ReminderEmailsSwitch(): ReactNode {
  const { profileGateway } = useServices();
  const { user } = useAccount();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const showError = useShowError();

  const profile = useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () => profileGateway.syncProfile(user),
    // Read again on each visit, because another device can change it.
    enabled: user.isEmailVerified && isOnline && isFocused,
    staleTime: 0,
  });
  const update = useMutation({
    mutationFn: (reminderEmailsEnabled: boolean) =>
      profileGateway.syncProfile(user, { reminderEmailsEnabled }),
    onMutate: () => queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY }),
    onSuccess: (newProfile) => queryClient.setQueryData(PROFILE_QUERY_KEY, newProfile),
    onError: (error) => showError(error, "That setting couldn't be saved. Try again."),
  });

  return (
    <>
      <SwitchRow
        label="Reminder e-mails"
        description={getDescription(user.isEmailVerified, isOnline)}
        value={update.isPending ? update.variables : (profile.data?.reminderEmailsEnabled ?? false)}
        disabled={!profile.data || !isOnline || update.isPending}
        onChange={update.mutate}
      />
      {profile.isError && isOnline && (
        <NoticeBanner
          variant="error"
          message="This setting couldn't be loaded."
          action={{ label: "Retry", onPress: () => profile.refetch() }}
        />
      )}
    </>
  );
}

function getDescription(isEmailVerified: boolean, isOnline: boolean): string {
  if (!isEmailVerified)
    return "For when no device can show a reminder. Confirm your address first.";
  return isOnline
    ? "E-mails you a reminder when none of your devices can show it."
    : "You need a connection to see or change this.";
}
