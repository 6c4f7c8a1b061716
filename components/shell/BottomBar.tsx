import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { hasAnyRole, canViewReports } from "../../domain/access";
import { useViewer } from "../../lib/session/viewer";
import { corners, palette, space } from "../../lib/tokens";
import { SheetHost } from "../kit/BottomSheet";
import { Icon, type IconName } from "../kit/Icon";
import { surfaces } from "../kit/layout";
import { Tappable } from "../kit/Tappable";
import { Txt } from "../kit/Txt";
import { NewRecordSheet } from "../raising/NewRecordSheet";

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

  function renderTab(route: string, label: string, icon: IconName) {
    const isCurrent = state.routes[state.index]?.name === route;
    const color = isCurrent ? palette.ink : palette.hint;
    return (
      <Tappable
        role="link"
        aria-current={isCurrent && "page"}
        accessibilityState={{ selected: isCurrent }}
        onPress={() => navigation.navigate(route, state.routes.find(({ name }) => name === route)?.params)}
        style={styles.slot}
      >
        <Icon name={icon} size={21} color={color} />
        <Txt as={isCurrent ? "badge" : "fine"} color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {label}
        </Txt>
      </Tappable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.s) }]}>
      <View style={[surfaces.column, styles.slots]}>
        {renderTab("index", "Home", "home")}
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
