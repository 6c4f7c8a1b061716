import type { ComponentType } from "react";
import type { AnyRecord } from "../../domain/model";
import { ActionButton } from "../kit/ActionButton";
import { CommandButton } from "../kit/CommandButton";
import { HStack } from "../kit/layout";
import type { SheetProps } from "./NoteSheet";
import type { RecordAction } from "./recordActions";

export interface Opened {
  label: string;
  SheetComponent: ComponentType<SheetProps>;
}

interface Props {
  offers: RecordAction[];
  record: AnyRecord;
  /** The screen's main buttons, which share its width. */
  main: boolean;
  onOpen: (opened: Opened) => void;
}

export function RecordActionButtons({ offers, record, main, onOpen }: Props) {
  function button(offer: RecordAction) {
    const { label, variant, icon } = offer;
    const face = { label, variant, icon, fill: main, small: !main };
    if ("SheetComponent" in offer) return <ActionButton key={label} {...face} online onPress={() => onOpen(offer)} />;
    if ("run" in offer) return <ActionButton key={label} {...face} onPress={() => offer.run(record)} />;
    return <CommandButton key={label} {...face} target={record} intent={offer.intent} success={offer.success} />;
  }
  return <HStack wrap>{offers.map(button)}</HStack>;
}
