import { useState, type ReactNode } from "react";

import { parseMagicLinkCode } from "../../../domain/account";
import { TextField } from "../../components/base/TextField";
import { receiveMagicLink } from "../../stores/magicLinkStore";

/** For a mail app whose built-in browser cannot open other apps. A valid link is redeemed at once. */
export function PastedLinkField(): ReactNode {
  const [text, setText] = useState("");

  function handleChange(newText: string): void {
    setText(parseMagicLinkCode(newText) ? "" : newText);
    receiveMagicLink(newText);
  }

  return (
    <TextField
      label="Or paste the link here"
      placeholder="https://"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={text}
      onChangeText={handleChange}
      errorMessage={text ? "That isn't the whole link. Copy it again from the e-mail." : undefined}
    />
  );
}
