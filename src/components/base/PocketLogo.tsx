import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";

import { LOGO_SHAPES } from "../../theme/logo";

export function PocketLogo({ size }: { size: number }): ReactNode {
  return (
    <SvgXml
      aria-hidden
      xml={`<svg viewBox="0 0 120 120">${LOGO_SHAPES}</svg>`}
      width={size}
      height={size}
    />
  );
}
