import { useState } from "react";
import { Keyboard, Platform, StyleSheet } from "react-native";
import DropDownPicker, { type RenderListItemPropsInterface } from "react-native-dropdown-picker";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { foldText } from "../../domain/text";
import { useKeyboardHeight } from "../../lib/device/useKeyboardHeight";
import type { Binding } from "../../lib/forms/useValidatedForm";
import { palette, space, textStyles } from "../../lib/tokens";
import { FieldFrame, fieldStyles, type LabelProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { HStack, VStack, surfaces } from "./layout";
import { OfflineBanner } from "./OfflineBanner";
import { SearchField } from "./SearchField";
import { Tappable } from "./Tappable";
import { Txt } from "./Txt";

export interface Choice {
  value: string;
  label: string;
}

export interface SelectFieldProps extends LabelProps, Binding<string | null> {
  choices: Choice[];
  /** Offers null as a choice, under this name. */
  none?: string;
  placeholder?: string;
  disabled?: boolean;
}

const NONE = "(none)";
const MIN_SEARCHABLE_COUNT = 9;

const Chevron = () => <Icon name="chevron-down" color={palette.ink} />;

function ChoiceRow({ item, isSelected, onPress }: RenderListItemPropsInterface<string>) {
  // The library's types say that `onPress` takes the value, but it takes the item.
  const choose = () => onPress(item as never);
  return (
    <Tappable role="radio" aria-checked={isSelected} onPress={choose} style={styles.choice}>
      <HStack>
        <Txt as={isSelected ? "strong" : "body"} fill>
          {item.label}
        </Txt>
        {isSelected && <Icon name="check" color={palette.action} />}
      </HStack>
    </Tappable>
  );
}

export function SelectField({
  choices,
  none,
  placeholder = "Choose",
  disabled,
  value,
  onChange,
  ...frame
}: SelectFieldProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [open, setOpen] = useState(false);
  const [searchText, setSearchText] = useState("");

  const all = none ? [{ value: NONE, label: none }, ...choices] : choices;
  const selected = all.find((choice) => choice.value === (value ?? NONE));
  const filteredChoices = open ? all.filter((choice) => foldText(choice.label).includes(foldText(searchText))) : all;

  function handleOpen() {
    Keyboard.dismiss();
    setSearchText("");
  }

  // In place of the library's own heading, whose close button has no label.
  const heading = (
    <VStack gap="s" style={styles.heading}>
      <HStack>
        <Txt as="heading" role="heading" aria-level={2} fill>
          {frame.label}
        </Txt>
        <IconButton icon="x" label="Close" onPress={() => setOpen(false)} />
      </HStack>
      <OfflineBanner />
      {all.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search this list" value={searchText} onChange={setSearchText} />
      )}
    </VStack>
  );

  return (
    <FieldFrame {...frame}>
      <DropDownPicker
        listMode="MODAL"
        // The default, "AUTO", delays opening for a measurement that a modal does not use.
        dropDownDirection="BOTTOM"
        items={filteredChoices}
        value={selected?.value ?? null}
        setValue={() => undefined}
        onSelectItem={(item) => onChange(item.value === NONE ? null : (item.value ?? null))}
        open={open}
        setOpen={setOpen}
        onOpen={handleOpen}
        disabled={disabled}
        placeholder={placeholder}
        translation={{ NOTHING_TO_SHOW: searchText ? "Nothing matches" : "Nothing to choose from yet" }}
        // The field is a TouchableOpacity, which does not forward `role`.
        props={{ accessibilityRole: "button", "aria-label": `${frame.label}: ${selected?.label ?? placeholder}` }}
        modalProps={{ "aria-label": frame.label, animationType: "fade" }}
        flatListProps={{
          ListHeaderComponent: heading,
          stickyHeaderIndices: [0],
          keyboardShouldPersistTaps: "handled",
          // The library's modal has no keyboard avoidance.
          contentContainerStyle: [surfaces.column, { paddingBottom: insets.bottom + keyboardHeight }],
        }}
        renderListItem={ChoiceRow}
        ArrowDownIconComponent={Chevron}
        ArrowUpIconComponent={Chevron}
        style={[fieldStyles.box, Boolean(frame.error) && fieldStyles.invalid, disabled && styles.disabled]}
        textStyle={[fieldStyles.text, textStyles.body]}
        placeholderStyle={styles.placeholder}
        searchContainerStyle={styles.hidden}
        // The library keeps clear of the status bar on iOS only.
        modalContentContainerStyle={Platform.OS === "android" && { paddingTop: insets.top }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  heading: { backgroundColor: palette.card, paddingVertical: space.s },
  choice: { paddingVertical: space.m, borderBottomWidth: 1, borderBottomColor: palette.edge },
  placeholder: { color: palette.hint },
  disabled: { backgroundColor: palette.inset },
  hidden: { display: "none" },
});
