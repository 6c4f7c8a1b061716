import { Children, type ReactNode } from "react";

// The capture group makes `split` return each match at an odd index.
const RECORD_NUMBER = /\b((?:NFA|PR)-\d{4}-\d{5})\b/;

/** Browsers break lines after a hyphen. This prevents it in record numbers by CSS, so that copied text is unchanged. */
export const preventRecordNumberBreaks = (children: ReactNode): ReactNode =>
  Children.map(children, (child) => {
    if (typeof child !== "string") return child;
    return child.split(RECORD_NUMBER).map((part, index) =>
      index % 2 === 0 ? (
        part
      ) : (
        <span key={index} style={{ whiteSpace: "nowrap" }}>
          {part}
        </span>
      ),
    );
  });
