import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { SearchField } from '../components/SearchField';
import { matchesSearch } from '../domain/names';
import { translate } from '../translations/translate';
import { Sheet } from './Sheet';

const MAX_COUNT_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_COUNT = 40;
// Added to a row's own padding, it aligns the options with the sheet's title.
const LIST_STYLE = { paddingHorizontal: 2 };

const PaddedRow = styled.View`
  padding: 4px 16px 8px;
`;

export interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  footer?: ReactNode;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** Picks one option. A long list gets a search field. */
export function PickerSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  footer,
  onSelect,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingOptions = options.filter(({ label }) => matchesSearch(label, searchText));
  const hiddenCount = matchingOptions.length - MAX_VISIBLE_COUNT;
  return (
    <Sheet title={title} footer={footer} isScrollable={false} onClose={onClose}>
      {options.length > MAX_COUNT_WITHOUT_SEARCH && (
        <PaddedRow>
          <SearchField value={searchText} onChange={setSearchText} />
        </PaddedRow>
      )}
      <ScrollView
        role="radiogroup"
        contentContainerStyle={LIST_STYLE}
        keyboardShouldPersistTaps="handled"
      >
        {matchingOptions
          .slice(0, MAX_VISIBLE_COUNT)
          .map(({ value, label, description, leading }) => (
            <ListRow
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              accessibilityLabel={label}
              title={label}
              subtitle={description}
              leading={leading}
              trailing={value === selectedValue && <Icon name="check" color="accent" />}
              onPress={() => {
                onClose();
                onSelect(value);
              }}
            />
          ))}
        {(matchingOptions.length === 0 || hiddenCount > 0) && (
          <PaddedRow>
            <AppText color="textSecondary">
              {hiddenCount > 0
                ? translate('common.moreOptions', { count: hiddenCount })
                : translate('common.noSearchResults', { searchText })}
            </AppText>
          </PaddedRow>
        )}
      </ScrollView>
    </Sheet>
  );
}
