import type { ReactElement } from 'react';
import { translate } from '../translations/translate';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  value: string;
  onChange: (searchText: string) => void;
  label?: string;
}

export function SearchField({
  value,
  onChange,
  label = translate('common.search'),
}: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            accessibilityLabel={translate('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
