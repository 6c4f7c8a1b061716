import { formatRupees } from "../../domain/money";
import { Txt } from "./Txt";

/** The largest text style in which `characterCount` characters fit on one line of a 360-point screen. */
function selectTextStyle(characterCount: number) {
  if (characterCount <= 16) return "display";
  return characterCount <= 19 ? "title" : "heading";
}

/** A screen's main amount. It shrinks instead of wrapping, which would split the number. */
export function HeadlineAmount({ paise }: { paise: number }) {
  const text = formatRupees(paise);
  return (
    <Txt as={selectTextStyle(text.length)} numberOfLines={1} adjustsFontSizeToFit>
      {text}
    </Txt>
  );
}
