import type { ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import type { Area } from "../../../domain/area";
import { AreaPicker } from "./AreaChips";

type FormAreaPickerProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, Area>;
};

export function FormAreaPicker<Values extends FieldValues>(
  props: FormAreaPickerProps<Values>,
): ReactNode {
  const { field } = useController(props);
  return <AreaPicker value={field.value} onChange={field.onChange} />;
}
