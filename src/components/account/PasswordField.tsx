import { useState, type ComponentProps, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";

import { FormTextField } from "../base/FormTextField";
import { IconButton } from "../base/IconButton";

type PasswordFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  "label"
>;

export function PasswordField<Values extends FieldValues>(
  fieldProps: PasswordFieldProps<Values>,
): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label="Password"
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      accessory={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide password" : "Show password"}
          color="mutedText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
