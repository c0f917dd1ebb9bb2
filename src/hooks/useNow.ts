import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** The current time, refreshed on each minute and whenever the app returns to the foreground. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const refreshNow = (): void => setNow(Date.now());
    const timer = setTimeout(refreshNow, millisecondsInMinute - (now % millisecondsInMinute));
    const subscription = AppState.addEventListener("change", refreshNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [now]);
  return now;
}
