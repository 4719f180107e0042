import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { MAX_NOTES_LENGTH } from '../../../domain/limits';
import { isWithinLength } from '../../../domain/textLength';
import { translate } from '../../../translations/translate';
import { FormSheet } from '../../../modals/FormSheet';

interface NotesSheetProps {
  notes: string;
  onSave: (notes: string) => void;
  /** Also called before `onSave`. */
  onClose: () => void;
}

export function NotesSheet({ notes, onSave, onClose }: NotesSheetProps): ReactElement {
  // A sync can change `notes` while the sheet is open.
  const [initialNotes] = useState(notes);
  const [text, setText] = useState(notes);
  const isDirty = text !== initialNotes;
  const isTooLong = !isWithinLength(text.trim(), MAX_NOTES_LENGTH);
  const label = translate('matches.detail.notes');

  function saveNotes(): void {
    onClose();
    if (isDirty) onSave(text.trim());
  }

  return (
    <FormSheet
      title={label}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={translate('matches.detail.saveNotes')}
          isDisabled={isTooLong}
          onPress={saveNotes}
        />
      }
    >
      <TextField
        label={label}
        isLabelHidden
        multiline
        autoFocus
        value={text}
        onChangeText={setText}
        error={isTooLong ? translate('matches.detail.notesTooLong') : undefined}
      />
    </FormSheet>
  );
}
