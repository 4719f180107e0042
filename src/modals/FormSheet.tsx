import { useState, type ReactElement } from 'react';
import { ActionButtons } from './ActionButtons';
import { DiscardSheet } from './DiscardSheet';
import type { MenuItem } from './MenuSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends SheetProps {
  isDirty: boolean;
  /** Buttons below the fields, such as Archive. Each closes the form without saving it. */
  actions?: readonly MenuItem[];
}

/** A sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  actions,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [blockedExit, setBlockedExit] = useState<{ action?: MenuItem } | null>(null);

  function exitForm(action?: MenuItem): void {
    onClose();
    action?.onPress();
  }

  function requestExit(action?: MenuItem): void {
    if (isDirty) setBlockedExit({ action });
    else exitForm(action);
  }

  return (
    <>
      <Sheet {...sheetProps} onClose={() => requestExit()}>
        {children}
        {actions && (
          <ActionButtons
            actions={actions.map((action) => ({ ...action, onPress: () => requestExit(action) }))}
          />
        )}
      </Sheet>
      {blockedExit && (
        <DiscardSheet
          onConfirm={() => exitForm(blockedExit.action)}
          onClose={() => setBlockedExit(null)}
        />
      )}
    </>
  );
}
