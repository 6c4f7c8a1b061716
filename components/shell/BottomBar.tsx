import { useIsFocused } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { hasAnyRole, canViewReports } from "../../domain/access";
import { useWaitingCount } from "../../lib/alerts/useWaitingCount";
import { useViewer } from "../../lib/session/viewer";
import { corners, palette, space } from "../../lib/tokens";
import { SheetHost } from "../kit/BottomSheet";
import { Icon, type IconName } from "../kit/Icon";
import { surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { NewRecordSheet } from "../raising/NewRecordSheet";

const MAX_BADGE_COUNT = 99;

/** Hidden from screen readers, which get the count as the tab's value. */
function TabBadge({ count }: { count: number }) {
  return (
    <View aria-hidden testID="tab-badge" style={styles.badge}>
      <Txt as="badge" color={palette.onDark} maxFontSizeMultiplier={1.2} centred>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Txt>
    </View>
  );
}

function NewRecordButton({ hasLabel }: { hasLabel: boolean }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label="Raise an NFA or request"
        onPress={() => setIsSheetOpen(true)}
        style={hasLabel ? styles.endSlot : styles.slot}
      >
        <View style={styles.newRecord}>
          <Icon name="plus" size={20} color={palette.onDark} />
          {hasLabel && (
            <Txt as="strong" color={palette.onDark} maxFontSizeMultiplier={1.2}>
              Raise
            </Txt>
          )}
        </View>
      </Tappable>
      {isSheetOpen && (
        <SheetHost>
          <NewRecordSheet onClose={() => setIsSheetOpen(false)} />
        </SheetHost>
      )}
    </>
  );
}

/** The + is in the middle of four tabs. Three tabs have no middle, so there it is a labelled button at the end. */
export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const viewer = useViewer();
  const isRequester = hasAnyRole(viewer, "requester");
  const hasFourTabs = canViewReports(viewer);
  const waitingCount = useWaitingCount({ subscribed: useIsFocused() });

  function renderTab(route: string, label: string, icon: IconName, badgeCount = 0) {
    const isCurrent = state.routes[state.index]?.name === route;
    const color = isCurrent ? palette.ink : palette.hint;
    return (
      <Tappable
        role="link"
        aria-current={isCurrent && "page"}
        accessibilityState={{ selected: isCurrent }}
        accessibilityValue={badgeCount > 0 ? { text: `${badgeCount} waiting for you` } : undefined}
        onPress={() => navigation.navigate(route, state.routes.find(({ name }) => name === route)?.params)}
        style={styles.slot}
      >
        <Icon name={icon} size={21} color={color} />
        <Txt as={isCurrent ? "badge" : "fine"} color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {label}
        </Txt>
        {badgeCount > 0 && <TabBadge count={badgeCount} />}
      </Tappable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.s) }]}>
      <View style={[surfaces.column, styles.slots]}>
        {renderTab("index", "Home", "home", waitingCount)}
        {renderTab("nfas", "NFAs", "file-text")}
        {isRequester && hasFourTabs && <NewRecordButton hasLabel={false} />}
        {renderTab("requests", "Requests", "shopping-bag")}
        {hasFourTabs && renderTab("reports", "Reports", "bar-chart-2")}
        {isRequester && !hasFourTabs && <NewRecordButton hasLabel />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.edge, paddingTop: space.s },
  slots: { flexDirection: "row", paddingHorizontal: 0 },
  slot: { flex: 1, alignItems: "center", gap: 2 },
  badge: {
    position: "absolute",
    top: -space.xs,
    left: "50%",
    marginLeft: space.xs,
    minWidth: 20,
    paddingHorizontal: space.xs,
    borderRadius: corners.round,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.action,
  },
  endSlot: { paddingLeft: space.s, paddingRight: space.l },
  newRecord: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    minHeight: 40,
    paddingHorizontal: space.l,
    borderRadius: corners.round,
    backgroundColor: palette.action,
  },
});
