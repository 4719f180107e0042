import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={isChecked ? 'accent' : 'textMuted'}
    />
  );
}
