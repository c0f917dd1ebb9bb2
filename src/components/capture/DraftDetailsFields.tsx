import type { ReactNode } from "react";
import type { Control } from "react-hook-form";

import type { DraftDetails } from "../../types/captureDraft";
import { FormAreaPicker } from "../base/FormAreaPicker";
import { FormTextField } from "../base/FormTextField";

export function DraftDetailsFields({ control }: { control: Control<DraftDetails> }): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Optional"
        returnKeyType="done"
      />
      <FormAreaPicker control={control} name="area" />
    </>
  );
}
