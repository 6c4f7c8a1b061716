import type { ReactNode } from "react";
import { space, type Tone } from "../../lib/tokens";
import { Glyph, type GlyphName } from "./Glyph";
import { GlyphDisc } from "./GlyphDisc";
import { Across, Down } from "./layout";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

interface Props {
  title: string;
  detail?: string;
  glyph?: GlyphName;
  tone?: Tone;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row that leads somewhere. */
export function MenuRow({ title, detail, glyph, tone, trailing, onPress }: Props) {
  return (
    <Tappable onPress={onPress} style={{ paddingVertical: space.m }}>
      <Across gap="m">
        {glyph && <GlyphDisc glyph={glyph} tone={tone} />}
        <Down fill>
          <Txt as="strong" numberOfLines={2}>
            {title}
          </Txt>
          {detail ? (
            <Txt as="detail" numberOfLines={2}>
              {detail}
            </Txt>
          ) : null}
        </Down>
        {trailing}
        <Glyph name="chevron-right" />
      </Across>
    </Tappable>
  );
}
