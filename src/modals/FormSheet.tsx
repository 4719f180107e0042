import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  onClose,
  ...sheetProps
}: SheetProps & { isDirty: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />
      {isConfirming && <DiscardSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
