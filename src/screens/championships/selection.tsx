import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={isChecked ? 'accent' : 'textMuted'}
    />
  );
}
