import { View } from "react-native";
import type { Problem } from "../../domain/model";
import { Callout } from "../kit/Callout";

export function ProblemCallout({ problem }: { problem: Problem }) {
  return (
    <View role="region" aria-label="Reported problem">
      <Callout tone="bad" icon="alert-triangle" message="Problem reported" help={problem.note} />
    </View>
  );
}
