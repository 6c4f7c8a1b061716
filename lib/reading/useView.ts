import { getDay } from "../../domain/days";
import { views, type ViewName } from "../../domain/lookups/records";
import { useViewer } from "../session/viewer";
import { useNow } from "../useNow";

/** The lookups behind one of Home's cards, for this viewer today. */
export const useView = (name: ViewName) => views[name](useViewer(), getDay(useNow()));
