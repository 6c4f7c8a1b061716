import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { formatNearDay } from "../../domain/days";
import type { AnyRecord } from "../../domain/model";
import type { Route } from "../../domain/routing";
import { MILESTONES, milestonesReached, describeStatus } from "../../domain/words/standing";
import { useViewer } from "../../lib/session/viewer";
import { palette, space, tones } from "../../lib/tokens";
import { useNow } from "../../lib/useNow";
import { Callout } from "../kit/Callout";
import { HStack, Card, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";

function Progress({ reached }: { reached: number }) {
  const label = `Progress: ${reached} of ${MILESTONES.length} steps, ${MILESTONES[reached - 1] ?? "not submitted"}`;
  return (
    <HStack accessible role="img" aria-label={label} gap="xs" align="flex-start">
      {MILESTONES.map((milestone, index) => (
        <VStack key={milestone} gap="xs" style={styles.milestone}>
          <View style={[styles.bar, index < reached && styles.reached]} />
          <Txt
            as="fine"
            color={index < reached ? palette.ink : undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {milestone}
          </Txt>
        </VStack>
      ))}
    </HStack>
  );
}

export function StandingCard({
  record,
  route,
  children,
}: PropsWithChildren<{ record: AnyRecord; route?: Route | null }>) {
  const viewer = useViewer();
  const now = useNow();
  const reached = record.kind === "pr" ? milestonesReached[record.status] : null;
  const holder = [route?.approver, route?.standsInFor].find((person) => person?.id === record.hodId);

  return (
    <Card gap="m">
      {reached !== null && <Progress reached={reached} />}
      <Txt>{describeStatus(record, viewer.id, now)}</Txt>
      {holder?.awayUntil && (
        <Txt as="label" color={tones.waiting.ink}>
          {holder.id === viewer.id ? "You are" : `${holder.name} is`} away through{" "}
          {formatNearDay(holder.awayUntil, now)}.
        </Txt>
      )}
      {route === null && (
        <Callout
          tone="bad"
          icon="alert-circle"
          message={`${record.departmentName} now has no approver for this`}
          help="An administrator needs to name one, then reroute it."
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  milestone: { flexGrow: 1, flexShrink: 1 },
  bar: { height: space.xs, borderRadius: 2, backgroundColor: palette.edge },
  reached: { backgroundColor: palette.action },
});
