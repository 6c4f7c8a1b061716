import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { formatRupees } from "../../domain/money";
import type { RecordForm } from "../../lib/forms/useRecordForm";
import { palette, space } from "../../lib/tokens";
import { ActionButton } from "../kit/ActionButton";
import { FailureCallout } from "../kit/Callout";
import { Across, Down, surfaces } from "../kit/layout";
import { Page } from "../kit/Page";
import { Scroller } from "../kit/Scroller";
import { Txt } from "../kit/Txt";
import { RemarksCallout } from "../record/RecordNotices";
import { DiscardButton } from "./DiscardButton";
import { FormNotices } from "./FormNotices";
import { GoesTo } from "./GoesTo";

const onPhoneWords = { saving: "Saving…", saved: "Saved on this phone", failed: "Could not save on this phone" };

interface Props extends PropsWithChildren {
  title: string;
  state: RecordForm;
  departmentId: string | null;
  totalPaise?: number;
}

/** What both forms have around their inputs. */
export function FormPage({ title, state, departmentId, totalPaise, children }: Props) {
  const { stored, sending, onPhone } = state;

  const footer = (
    <>
      <FailureCallout failure={state.failure} />
      <Across wrap apart>
        <Down style={surfaces.besideAmount}>
          <GoesTo departmentId={departmentId} />
          {onPhone && (
            <Txt as="fine" color={onPhone === "failed" ? palette.danger : undefined}>
              {onPhoneWords[onPhone]}
            </Txt>
          )}
        </Down>
        {totalPaise !== undefined && (
          <Down accessible role="group" aria-label={`Total: ${formatRupees(totalPaise)}`}>
            <Txt as="title">{formatRupees(totalPaise)}</Txt>
          </Down>
        )}
      </Across>
      <Across wrap>
        <ActionButton
          fill
          online
          label="Save draft"
          busy={sending === "draft"}
          held={sending !== null}
          onPress={state.saveDraft}
        />
        <ActionButton
          fill
          online
          look="primary"
          label={stored?.status === "sent_back" ? "Resubmit" : "Submit"}
          busy={sending === "submit"}
          held={sending !== null}
          onPress={state.submit}
        />
      </Across>
    </>
  );

  return (
    <Page title={title} footer={footer} trailing={onPhone && !sending && <DiscardButton onDiscard={state.discard} />}>
      {stored?.status === "sent_back" && (
        <ScrollView tabIndex={0} style={styles.pinned} contentContainerStyle={surfaces.column}>
          <RemarksCallout record={stored} />
        </ScrollView>
      )}
      <Scroller>
        <FormNotices state={state} />
        {children}
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({ pinned: { flexGrow: 0, flexShrink: 0, maxHeight: 104, marginVertical: space.xs } });
