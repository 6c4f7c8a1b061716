import { router } from "expo-router";
import { formatRupees } from "../../domain/money";
import { joinWithDots } from "../../domain/text";
import { paths } from "../../lib/paths";
import { useList } from "../../lib/reading/hooks";
import { useView } from "../../lib/reading/useView";
import { BottomSheet } from "../kit/BottomSheet";
import { Caption, VStack } from "../kit/layout";
import { Loaded, LoadMoreButton } from "../kit/Loaded";
import { MenuRow } from "../kit/MenuRow";
import { Txt } from "../kit/Txt";
import { viewDefinitions } from "../lists/viewDefinitions";

const NFA_PAGE_SIZE = 5;

export function NewRecordSheet({ onClose }: { onClose: () => void }) {
  const approved = useList(useView("approved-nfas"), NFA_PAGE_SIZE);

  function open(path: string) {
    onClose();
    router.navigate(path);
  }

  return (
    <BottomSheet title="Raise something new" onClose={onClose}>
      <VStack>
        <MenuRow
          icon="file-plus"
          tone="good"
          title="New NFA"
          detail="Get a need approved before any money is spent"
          onPress={() => open(paths.newNfa())}
        />
        <Caption>Purchase request on an approved NFA</Caption>
      </VStack>
      <VStack>
        <Loaded query={approved} what="your approved NFAs">
          {(nfas) =>
            nfas.map((nfa) => (
              <MenuRow
                key={nfa.id}
                icon="shopping-bag"
                title={nfa.title}
                detail={joinWithDots(
                  nfa.number,
                  nfa.kind === "nfa" && nfa.requestedPaise > 0 && `${formatRupees(nfa.requestedPaise)} so far`,
                )}
                onPress={() => open(paths.newRequest(nfa.id))}
              />
            ))
          }
        </Loaded>
        {approved.data?.length === 0 && <Txt as="detail">{viewDefinitions["approved-nfas"].emptyHelp}</Txt>}
      </VStack>
      <LoadMoreButton list={approved} />
    </BottomSheet>
  );
}
