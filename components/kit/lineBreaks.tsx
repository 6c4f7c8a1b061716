import type { ReactNode } from "react";

/** iOS and Android follow Unicode's line breaking rules (UAX #14), which allow no break between a hyphen and a digit. */
export const preventRecordNumberBreaks = (children: ReactNode): ReactNode => children;
