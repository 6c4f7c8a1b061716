import { StyleSheet, View } from "react-native";
import type { Status } from "../../domain/model";
import { statusLabels } from "../../domain/words/labels";
import { corners, space, tones, type Tone } from "../../lib/tokens";
import { Txt } from "./Txt";

export function Badge({ label, tone = "quiet" }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      <Txt as="badge" color={tones[tone].ink}>
        {label}
      </Txt>
    </View>
  );
}

export const statusTones: Record<Status, Tone> = {
  draft: "quiet",
  submitted: "waiting",
  sent_back: "returned",
  approved: "good",
  hod_approved: "good",
  rejected: "bad",
  cancelled: "quiet",
  with_buyer: "moving",
  placed: "moving",
  shipped: "moving",
  out_for_delivery: "moving",
  delivered: "good",
  closed: "quiet",
};

export function StatusBadge({ status }: { status: Status }) {
  return <Badge label={statusLabels[status]} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  badge: { borderRadius: corners.round, paddingHorizontal: space.s, paddingVertical: 2 },
});
