import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

export const playHapticTick = () => void impactAsync(ImpactFeedbackStyle.Light);
