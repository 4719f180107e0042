import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { SearchField } from '../components/SearchField';
import { matchesSearch } from '../domain/names';
import { translate } from '../translations/translate';
import { Sheet } from './Sheet';

const MAX_COUNT_WITHOUT_SEARCH = 8;

const Padded = styled.View`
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
  return (
    <Sheet title={title} footer={footer} isScrollable={false} onClose={onClose}>
      {options.length > MAX_COUNT_WITHOUT_SEARCH && (
        <Padded>
          <SearchField value={searchText} onChange={setSearchText} />
        </Padded>
      )}
      <FlatList
        data={options.filter(({ label }) => matchesSearch(label, searchText))}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        ListEmptyComponent={
          <Padded>
            <AppText color="textSecondary">
              {translate('common.noSearchResults', { searchText })}
            </AppText>
          </Padded>
        }
        renderItem={({ item: { value, label, description, leading } }) => (
          <ListRow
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
        )}
      />
    </Sheet>
  );
}
