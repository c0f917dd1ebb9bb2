export function useStartMediaCapture(): (kind: "photo" | "scan" | "document") => void {
  return () => undefined;
}
