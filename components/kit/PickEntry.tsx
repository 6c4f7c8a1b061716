import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import DropDownPicker, { type RenderListItemPropsInterface } from "react-native-dropdown-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { fold } from "../../domain/text";
import { useKeyboardHeight } from "../../lib/device/useKeyboardHeight";
import type { Binding } from "../../lib/forms/useCheckedForm";
import { palette, space, textStyles } from "../../lib/tokens";
import { EntryFrame, entryStyles, type Labelled } from "./EntryFrame";
import { Glyph } from "./Glyph";
import { GlyphButton } from "./GlyphButton";
import { Across, Down, surfaces } from "./layout";
import { OfflineBanner } from "./OfflineBanner";
import { SearchEntry } from "./SearchEntry";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

export interface Choice {
  value: string;
  label: string;
}

export interface PickEntryProps extends Labelled, Binding<string | null> {
  choices: Choice[];
  /** Offers null as a choice, under this name. */
  none?: string;
  placeholder?: string;
  disabled?: boolean;
}

const NONE = "(none)";
const SEARCH_FROM = 9;

const Chevron = () => <Glyph name="chevron-down" color={palette.ink} />;

function ChoiceLine({ item, isSelected, onPress }: RenderListItemPropsInterface<string>) {
  // The library's types say that `onPress` takes the value, but it takes the item.
  const choose = () => onPress(item as never);
  return (
    <Tappable role="radio" aria-checked={isSelected} onPress={choose} style={styles.choice}>
      <Across>
        <Txt as={isSelected ? "strong" : "body"} fill>
          {item.label}
        </Txt>
        {isSelected && <Glyph name="check" color={palette.action} />}
      </Across>
    </Tappable>
  );
}

export function PickEntry({
  choices,
  none,
  placeholder = "Choose",
  disabled,
  value,
  onChange,
  ...frame
}: PickEntryProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [open, setOpen] = useState(false);
  const [searchText, setSearchText] = useState("");

  const all = none ? [{ value: NONE, label: none }, ...choices] : choices;
  const chosen = all.find((choice) => choice.value === (value ?? NONE));
  const filteredChoices = open ? all.filter((choice) => fold(choice.label).includes(fold(searchText))) : all;

  function handleOpen() {
    Keyboard.dismiss();
    setSearchText("");
  }

  // In place of the library's own heading, whose close button has no label.
  const heading = (
    <Down gap="s" style={styles.heading}>
      <Across>
        <Txt as="heading" role="heading" aria-level={2} fill>
          {frame.label}
        </Txt>
        <GlyphButton glyph="x" label="Close" onPress={() => setOpen(false)} />
      </Across>
      <OfflineBanner />
      {all.length >= SEARCH_FROM && (
        <SearchEntry label="Search this list" value={searchText} onChange={setSearchText} />
      )}
    </Down>
  );

  return (
    <EntryFrame {...frame}>
      <DropDownPicker
        listMode="MODAL"
        // The default, "AUTO", delays opening for a measurement that a modal does not use.
        dropDownDirection="BOTTOM"
        items={filteredChoices}
        value={chosen?.value ?? null}
        setValue={() => undefined}
        onSelectItem={(item) => onChange(item.value === NONE ? null : (item.value ?? null))}
        open={open}
        setOpen={setOpen}
        onOpen={handleOpen}
        disabled={disabled}
        placeholder={placeholder}
        translation={{ NOTHING_TO_SHOW: searchText ? "Nothing matches" : "Nothing to choose from yet" }}
        // The field is a TouchableOpacity, which does not forward `role`.
        props={{ accessibilityRole: "button", "aria-label": `${frame.label}: ${chosen?.label ?? placeholder}` }}
        modalProps={{ "aria-label": frame.label, animationType: "fade" }}
        flatListProps={{
          ListHeaderComponent: heading,
          stickyHeaderIndices: [0],
          keyboardShouldPersistTaps: "handled",
          // The library's modal has no keyboard avoidance.
          contentContainerStyle: [surfaces.column, { paddingBottom: insets.bottom + keyboardHeight }],
        }}
        renderListItem={ChoiceLine}
        ArrowDownIconComponent={Chevron}
        ArrowUpIconComponent={Chevron}
        style={[entryStyles.box, Boolean(frame.error) && entryStyles.wrong, disabled && styles.disabled]}
        textStyle={[entryStyles.text, textStyles.body]}
        placeholderStyle={styles.placeholder}
        searchContainerStyle={styles.hidden}
        // The library keeps clear of the status bar on iOS only.
        modalContentContainerStyle={Platform.OS === "android" && { paddingTop: insets.top }}
      />
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  heading: { backgroundColor: palette.card, paddingVertical: space.s },
  choice: { paddingVertical: space.m, borderBottomWidth: 1, borderBottomColor: palette.edge },
  placeholder: { color: palette.hint },
  disabled: { backgroundColor: palette.inset },
  hidden: { display: "none" },
});
