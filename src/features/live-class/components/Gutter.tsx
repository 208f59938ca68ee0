import type { ReactNode } from "react";
import { Column } from "../../../components/ui";
import { SCREEN_MARGIN } from "../../../theme";

/** The screen margin, for content beside a list that brings its own. */
export function Gutter({ children }: { children: ReactNode }) {
  return (
    <Column gap="sm" style={{ paddingHorizontal: SCREEN_MARGIN }}>
      {children}
    </Column>
  );
}
