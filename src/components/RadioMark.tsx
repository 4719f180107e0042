import type { ReactElement } from 'react';
import { Icon } from './Icon';

export function RadioMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="radiobox-marked" color="accent" />
  ) : (
    <Icon name="radiobox-blank" color="borderStrong" />
  );
}
