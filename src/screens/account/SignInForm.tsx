import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  signInSchema,
  signUpSchema,
  type Credentials,
} from "../../../domain/account";
import { PasswordField } from "../../components/account/PasswordField";
import { ActionButton } from "../../components/base/ActionButton";
import { FormTextField } from "../../components/base/FormTextField";
import { NoticeBanner } from "../../components/base/NoticeBanner";
import { useFormMutation } from "../../hooks/account/useFormMutation";
import { useSendEmailedLink, type EmailedLink } from "../../hooks/account/useSendEmailedLink";
import { useServices } from "../../hooks/useServices";
import { spacing } from "../../theme/tokens";

type SignInFormProps = { initialEmail: string; onLinkSent: (link: EmailedLink) => void };

export function SignInForm({ initialEmail, onLinkSent }: SignInFormProps): ReactNode {
  const { authGateway } = useServices();
  const [isSignUp, setIsSignUp] = useState(false);
  const form = useForm<Credentials>({
    resolver: zodResolver(isSignUp ? signUpSchema : signInSchema),
    defaultValues: { email: initialEmail, password: "" },
  });
  const authentication = useFormMutation((credentials: Credentials) =>
    isSignUp ? authGateway.signUp(credentials) : authGateway.signIn(credentials),
  );
  const linkRequest = useSendEmailedLink();
  const isBusy = authentication.isPending || linkRequest.isPending;
  const pendingLinkKind = linkRequest.isPending ? linkRequest.variables.kind : null;
  const errorMessage = authentication.errorMessage ?? linkRequest.errorMessage;

  function clearErrors(): void {
    form.clearErrors();
    authentication.reset();
    linkRequest.reset();
  }

  const submitCredentials = form.handleSubmit((credentials) => {
    if (isBusy) return;
    clearErrors();
    authentication.mutate(credentials);
  });

  async function sendLink(kind: EmailedLink["kind"]): Promise<void> {
    clearErrors();
    if (!(await form.trigger("email", { shouldFocus: true }))) return;
    const link = { kind, email: emailSchema.parse(form.getValues("email")) };
    linkRequest.mutate(link, { onSuccess: () => onLinkSent(link) });
  }

  function toggleMode(): void {
    clearErrors();
    setIsSignUp(!isSignUp);
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete={isSignUp ? "new-password" : "current-password"}
        hint={isSignUp ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
        enterKeyHint="done"
        onSubmitEditing={() => submitCredentials()}
      />
      {errorMessage && <NoticeBanner variant="error" message={errorMessage} />}
      <View style={styles.actions}>
        <ActionButton
          label={isSignUp ? "Create account" : "Sign in"}
          isBusy={authentication.isPending}
          disabled={isBusy}
          onPress={() => submitCredentials()}
        />
        <ActionButton
          variant="secondary"
          icon="mail-outline"
          label="Send me a link instead"
          isBusy={pendingLinkKind === "magicLink"}
          disabled={isBusy}
          onPress={() => sendLink("magicLink")}
        />
        <View style={styles.links}>
          <ActionButton
            variant="text"
            label={isSignUp ? "I already have an account" : "Create an account"}
            disabled={isBusy}
            onPress={toggleMode}
          />
          {!isSignUp && (
            <ActionButton
              variant="text"
              label="Forgot password?"
              isBusy={pendingLinkKind === "passwordReset"}
              disabled={isBusy}
              onPress={() => sendLink("passwordReset")}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around" },
});
