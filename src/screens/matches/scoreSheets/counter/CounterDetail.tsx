import type { ReactElement } from 'react';
import { useOpenRound } from '../../entry/useOpenRound';
import { useScoreActions } from '../../live/useScoreActions';
import type { ScoreSheetDetailProps } from '../types';
import { CounterEditor } from './CounterEditor';
import { CounterLog } from './CounterLog';

export function CounterDetail({ view, isEditable }: ScoreSheetDetailProps): ReactElement {
  const actions = useScoreActions(view);
  const { target, openRound, closeRound } = useOpenRound();
  return (
    <>
      <CounterLog view={view} onPressEntry={isEditable ? openRound : undefined} />
      {target && (
        <CounterEditor view={view} target={target} actions={actions} onClose={closeRound} />
      )}
    </>
  );
}
