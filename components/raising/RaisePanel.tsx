import { router } from "expo-router";
import { formatRupees } from "../../domain/money";
import { dotted } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { BottomPanel } from "../kit/BottomPanel";
import { Caption, Down } from "../kit/layout";
import { Loaded, LoadMoreButton } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { Txt } from "../kit/Txt";
import { viewFaces } from "../lists/viewFaces";

const NFAS_AT_FIRST = 5;

export function RaisePanel({ onClose }: { onClose: () => void }) {
  const approved = useList(useView("approved-nfas"), NFAS_AT_FIRST);

  function open(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <BottomPanel title="Raise something new" onClose={onClose}>
      <Down>
        <MenuRow
          glyph="file-plus"
          tone="good"
          title="New NFA"
          detail="Get a need approved before any money is spent"
          onPress={() => open(paths.newNfa())}
        />
        <Caption>Purchase request on an approved NFA</Caption>
      </Down>
      <Down>
        <Loaded reading={approved} what="your approved NFAs">
          {(nfas) =>
            nfas.map((nfa) => (
              <MenuRow
                key={nfa.id}
                glyph="shopping-bag"
                title={nfa.title}
                detail={dotted(
                  nfa.number,
                  nfa.kind === "nfa" && nfa.requestedPaise > 0 && `${formatRupees(nfa.requestedPaise)} so far`,
                )}
                onPress={() => open(paths.newRequest(nfa.id))}
              />
            ))
          }
        </Loaded>
        {approved.data?.length === 0 && <Txt as="detail">{viewFaces["approved-nfas"].fills}</Txt>}
      </Down>
      <LoadMoreButton list={approved} />
    </BottomPanel>
  );
}
