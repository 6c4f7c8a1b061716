import type { ComponentType } from "react";
import type { AnyRecord } from "../../domain/model";
import { ActionButton } from "../kit/ActionButton";
import { CommandButton } from "../kit/CommandButton";
import { Across } from "../kit/layout";
import type { PanelProps } from "./NotePanel";
import type { Offer } from "./offers";

export interface Opened {
  label: string;
  Panel: ComponentType<PanelProps>;
}

interface Props {
  offers: Offer[];
  record: AnyRecord;
  /** The screen's main buttons, which share its width. */
  main: boolean;
  onOpen: (opened: Opened) => void;
}

export function OfferButtons({ offers, record, main, onOpen }: Props) {
  function button(offer: Offer) {
    const { label, look, glyph } = offer;
    const face = { label, look, glyph, fill: main, small: !main };
    if ("Panel" in offer) return <ActionButton key={label} {...face} online onPress={() => onOpen(offer)} />;
    if ("run" in offer) return <ActionButton key={label} {...face} onPress={() => offer.run(record)} />;
    return <CommandButton key={label} {...face} target={record} intent={offer.intent} success={offer.success} />;
  }
  return <Across wrap>{offers.map(button)}</Across>;
}
