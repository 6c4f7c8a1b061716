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

export function BottomBar({ state, navigation, insets }: BottomTabBarProps) {
  const viewer = useViewer();
  const [raising, setRaising] = useState(false);

  function place(route: string, label: string, icon: IconName) {
    const current = state.routes[state.index]?.name === route;
    const color = current ? palette.ink : palette.hint;
    return (
      <Tappable
        role="link"
        aria-current={current && "page"}
        accessibilityState={{ selected: current }}
        onPress={() => navigation.navigate(route, state.routes.find(({ name }) => name === route)?.params)}
        style={styles.place}
      >
        <Icon name={icon} size={21} color={color} />
        <Txt as={current ? "badge" : "fine"} color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {label}
        </Txt>
      </Tappable>
    );
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.s) }]}>
      <View style={[surfaces.column, styles.places]}>
        {place("index", "Home", "home")}
        {place("nfas", "NFAs", "file-text")}
        {hasAnyRole(viewer, "requester") && (
          <Tappable aria-label="Raise an NFA or request" onPress={() => setRaising(true)} style={styles.place}>
            <View style={styles.plus}>
              <Icon name="plus" size={22} color={palette.onDark} />
            </View>
          </Tappable>
        )}
        {place("requests", "Requests", "shopping-bag")}
        {canViewReports(viewer) && place("reports", "Reports", "bar-chart-2")}
      </View>
      {raising && (
        <SheetHost>
          <NewRecordSheet onClose={() => setRaising(false)} />
        </SheetHost>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.edge, paddingTop: space.s },
  places: { flexDirection: "row", paddingHorizontal: 0 },
  place: { flex: 1, alignItems: "center", gap: 2 },
  plus: { backgroundColor: palette.action, borderRadius: corners.round, paddingHorizontal: 17, paddingVertical: 9 },
});
