import { useState, type ReactElement } from 'react';
import { Chip } from '../components/Chip';
import { PickerSheet, type PickerOption } from '../modals/PickerSheet';

interface FilterChipProps<Value> {
  /** The filter's name, such as "Game". Titles the sheet and prefixes the accessibility label. */
  title: string;
  /** The first option is the default: the chip is highlighted for any other. */
  options: readonly PickerOption<Value>[];
  value: Value;
  /** Replaces the selected option's label on the chip, such as with the days of a custom period. */
  label?: string;
  /** Shows `title` on the chip while the default is selected, to save space. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

/** A chip that shows a filter's value and opens a sheet to change it. */
export function FilterChip<Value extends string | null>({
  title,
  options,
  value,
  label = options.find((option) => option.value === value)?.label ?? title,
  isCompact = false,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const isDefault = value === options[0]?.value;
  return (
    <>
      <Chip
        label={isCompact && isDefault ? title : label}
        accessibilityLabel={`${title}: ${label}`}
        trailingIcon="chevron-down"
        isHighlighted={!isDefault}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
