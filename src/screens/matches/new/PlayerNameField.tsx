import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { translate } from '../../../translations/translate';
import type { PlayerNameInput } from './usePlayerName';

interface PlayerNameFieldProps {
  input: PlayerNameInput;
  onAdd: (playerId: string) => void;
}

/** Takes names one after another: the keyboard stays open between them. */
export function PlayerNameField({ input, onAdd }: PlayerNameFieldProps): ReactElement {
  const hasText = input.text.trim() !== '';

  function addTypedPlayer(): void {
    const playerId = hasText ? input.submitName() : null;
    if (playerId !== null) onAdd(playerId);
  }

  return (
    <TextField
      label={translate('matches.new.playerName')}
      isLabelHidden
      placeholder={translate('matches.new.playerNamePlaceholder')}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior={hasText ? 'submit' : 'blurAndSubmit'}
      value={input.text}
      error={input.error}
      leading={<Icon name="account-plus-outline" />}
      trailing={
        hasText && (
          <IconButton
            icon="plus-circle"
            color="accent"
            accessibilityLabel={translate('matches.new.addTypedName')}
            onPress={addTypedPlayer}
          />
        )
      }
      onChangeText={input.changeText}
      onSubmitEditing={addTypedPlayer}
    />
  );
}
