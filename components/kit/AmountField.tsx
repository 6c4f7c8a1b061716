import { formatRupees } from "../../domain/money";
import { normalizeAmountInput, parseAmountInput } from "../../lib/forms/amountText";
import { TextField, type TextFieldProps } from "./TextField";
import { Txt } from "./Txt";

const MIN_GROUPED_PAISE = 1_000_00;

/** Rupees. The input holds plain digits, and the grouped amount is shown beneath it, where an extra zero stands out. */
export function AmountField({ label, onBlur, ...field }: TextFieldProps) {
  const paise = parseAmountInput(field.value) ?? 0;

  function handleBlur() {
    const normalizedText = normalizeAmountInput(field.value);
    if (normalizedText !== field.value) field.onChange(normalizedText);
    onBlur?.();
  }

  return (
    <TextField
      {...field}
      label={`${label} (₹)`}
      inputMode="decimal"
      corner={paise >= MIN_GROUPED_PAISE && <Txt as="fine">{formatRupees(paise)}</Txt>}
      onBlur={handleBlur}
    />
  );
}
