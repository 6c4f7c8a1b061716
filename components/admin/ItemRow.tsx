import type { Administered } from "../../domain/model";
import { Badge } from "../kit/Badge";
import { MenuRow } from "../kit/MenuRow";

export interface ItemRowProps<Item> {
  item: Item;
  onPress: () => void;
}

/** A user or a master item in its admin list. */
export function ItemRow({ item, detail, ...rowProps }: ItemRowProps<Administered> & { title: string; detail: string }) {
  // While `detail` loads, a no-break space reserves its line so that the rows do not shift.
  return <MenuRow {...rowProps} detail={detail || "\u00a0"} trailing={!item.active && <Badge label="Deactivated" />} />;
}
