import { router } from "expo-router";
import { paths } from "../../lib/paths";
import { ActionButton } from "../kit/ActionButton";
import { IconCircle } from "../kit/IconCircle";
import { Caption, Card, HStack, VStack } from "../kit/layout";
import { Txt } from "../kit/Txt";

const STEPS = [
  {
    icon: "file-text",
    title: "Say what you need, and why",
    detail: "Raise a Need for Approval. You can paste a link or a list.",
  },
  {
    icon: "shopping-bag",
    title: "Send its purchase request",
    detail: "Your head of department approves the need, then the request.",
  },
  { icon: "package", title: "Follow it to your desk", detail: "A buyer orders it, and you confirm the delivery." },
] as const;

export function PurchaseGuide({ isNewcomer, showsSteps }: { isNewcomer: boolean; showsSteps: boolean }) {
  const button = (
    <ActionButton
      icon="plus"
      variant={isNewcomer && showsSteps ? "primary" : "plain"}
      label={isNewcomer ? "Raise your first NFA" : "Raise another NFA"}
      onPress={() => router.navigate(paths.newNfa())}
    />
  );
  if (!showsSteps) return button;

  return (
    <>
      <Caption>How a purchase works</Caption>
      <Card gap="l">
        {STEPS.map(({ icon, title, detail }) => (
          <HStack key={icon} gap="m">
            <IconCircle icon={icon} tone="good" />
            <VStack fill>
              <Txt as="strong">{title}</Txt>
              <Txt as="detail">{detail}</Txt>
            </VStack>
          </HStack>
        ))}
        {button}
      </Card>
    </>
  );
}
