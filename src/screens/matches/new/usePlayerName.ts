import { useState } from 'react';
import { getDuplicateKey } from '../../../domain/names';
import { getLeastUsedColor } from '../../../domain/roster/colors';
import { createPlayerFormSchema } from '../../../domain/roster/formSchemas';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { selectSelectablePlayers } from '../../../store/records/recordSelectors';
import { selectResolvedRoster } from '../../../store/roster/rosterSelectors';
import { addPlayer } from '../../../store/roster/rosterThunks';
import { translate, translateFormError } from '../../../translations/translate';

export interface PlayerNameInput {
  text: string;
  error: string | undefined;
  changeText: (text: string) => void;
  /** Returns the id of the player with the typed name, who is created if new; `null` on an error. */
  submitName: () => string | null;
}

export function usePlayerName(seatedPlayerIds: readonly string[]): PlayerNameInput {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });

  function submitName(): string | null {
    const state = store.getState();
    const players = selectSelectablePlayers(state);
    const player = players.find(({ name }) => getDuplicateKey(name) === getDuplicateKey(text));
    if (player && seatedPlayerIds.includes(player.id)) {
      setField({ text, error: translate('matches.new.alreadySeated', { name: player.name }) });
      return null;
    }
    setField({ text: '' });
    if (player) return player.id;

    const color = getLeastUsedColor(players.map((other) => other.color));
    const schema = createPlayerFormSchema(selectResolvedRoster(state));
    const parsed = schema.safeParse({ name: text, color });
    if (parsed.success) return dispatch(addPlayer(parsed.data)).id;
    setField({ text, error: translateFormError(parsed.error.issues[0]) });
    return null;
  }

  return { text, error, changeText: (nextText) => setField({ text: nextText }), submitName };
}
