import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { translate } from '../../../translations/translate';
import type { PlayerName } from './usePlayerName';

interface PlayerNameFieldProps {
  name: PlayerName;
  onAdd: (playerId: string) => void;
}

/** Takes names one after another: the keyboard stays open between them. */
export function PlayerNameField({ name, onAdd }: PlayerNameFieldProps): ReactElement {
  const hasText = name.text.trim() !== '';

  function addTypedPlayer(): void {
    const playerId = hasText ? name.submitName() : null;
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
      value={name.text}
      error={name.error}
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
      onChangeText={name.changeText}
      onSubmitEditing={addTypedPlayer}
    />
  );
}
