import type { PropsWithChildren } from "react";
import { formatRupees } from "../../domain/money";
import { useKeyboardHeight } from "../../lib/device/useKeyboardHeight";
import type { RecordForm } from "../../lib/forms/useRecordForm";
import { palette, tones } from "../../lib/tokens";
import { useDoubleTapGuard } from "../../lib/useDoubleTapGuard";
import { ActionButton } from "../kit/ActionButton";
import { FailureCallout } from "../kit/Callout";
import { Fieldset } from "../kit/Fieldset";
import { HStack, VStack, surfaces } from "../kit/layout";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { Txt } from "../kit/Txt";
import { DiscardButton } from "./DiscardButton";
import { FormNotices } from "./FormNotices";
import { GoesTo } from "./GoesTo";
import { PinnedRemarks } from "./PinnedRemarks";

const saveStateLabels = { saving: "Saving…", saved: "Saved on this phone", failed: "Could not save on this phone" };

interface Props extends PropsWithChildren {
  title: string;
  state: RecordForm;
  departmentId: string | null;
  totalPaise?: number;
  totalPrefix?: string;
  /** Shown above the buttons. It does not block them. */
  warning?: string;
}

/** What both forms have around their inputs. */
export function FormPage({ title, state, departmentId, totalPaise, totalPrefix, warning, children }: Props) {
  const { stored, sending, saveState } = state;
  const ignoresTaps = useDoubleTapGuard() || sending !== null;
  // On a small phone, the full footer and the keyboard would leave no room for the focused input.
  const hiddenWhileTyping = { display: useKeyboardHeight() > 0 ? "none" : "flex" } as const;

  const footer = (
    <>
      {state.failure && (
        <VStack style={hiddenWhileTyping}>
          <FailureCallout failure={state.failure} />
        </VStack>
      )}
      {warning && (
        <Txt as="label" color={tones.waiting.ink} style={hiddenWhileTyping}>
          {warning}
        </Txt>
      )}
      <HStack wrap spaceBetween>
        <VStack style={[surfaces.besideAmount, { flexBasis: "30%" }]}>
          <VStack style={hiddenWhileTyping}>
            <GoesTo departmentId={departmentId} />
          </VStack>
          {saveState && (
            <Txt as="fine" color={saveState === "failed" ? palette.danger : undefined}>
              {saveStateLabels[saveState]}
            </Txt>
          )}
        </VStack>
        {totalPaise !== undefined && (
          <VStack accessible role="group" aria-label={`Total: ${formatRupees(totalPaise)}`}>
            <Txt as="title">
              {totalPrefix && <Txt as="detail">{totalPrefix} </Txt>}
              {formatRupees(totalPaise)}
            </Txt>
          </VStack>
        )}
      </HStack>
      <HStack wrap>
        <ActionButton
          fill
          online
          label="Save draft"
          loading={sending === "draft"}
          disabled={!state.canSend}
          ignoresTaps={ignoresTaps}
          onPress={state.saveDraft}
        />
        <ActionButton
          fill
          online
          variant="primary"
          label={stored?.status === "sent_back" ? "Resubmit" : "Submit"}
          loading={sending === "submit"}
          disabled={!state.canSend}
          ignoresTaps={ignoresTaps}
          onPress={state.submit}
        />
      </HStack>
    </>
  );

  const isWithRequester = stored?.status === "sent_back" || stored?.status === "draft";

  return (
    <Page title={title} footer={footer} trailing={saveState && !sending && <DiscardButton onDiscard={state.discard} />}>
      {isWithRequester && stored.sentBack && <PinnedRemarks sentBack={stored.sentBack} />}
      <Scroller>
        <FormNotices state={state} />
        <Fieldset readOnly={sending !== null}>{children}</Fieldset>
      </Scroller>
    </Page>
  );
}
