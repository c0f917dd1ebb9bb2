import type { ReactNode } from "react";
import { TextInput } from "react-native";

import type { DateTimeFieldProps, ReminderServices } from "../../src/types/reminderServices";
import { createFakePushGateway, type FakePushGateway } from "./fakePushGateway";

export function createFakeReminderServices(): ReminderServices & { pushGateway: FakePushGateway } {
  return { pushGateway: createFakePushGateway(), DateTimeField: FakeDateTimeField };
}

function FakeDateTimeField({ value, onChange }: DateTimeFieldProps): ReactNode {
  return (
    <TextInput
      aria-label="Due date and time"
      value={new Date(value).toISOString()}
      onChangeText={(text) => onChange(Date.parse(text))}
    />
  );
}
