import type { ReactElement } from 'react';
import { Notice } from '../components/Notice';
import type { RuleResult } from '../domain/match/resultChoice';
import type { GameRules } from '../domain/records/game';
import { getLabelText } from '../formatters/gameText';
import { translate } from '../translations/translate';

interface TieBreakHintProps {
  rules: GameRules;
  result: RuleResult;
}

/** Shows the game's tie-break while the scores give more than one winner. */
export function TieBreakHint({ rules, result }: TieBreakHintProps): ReactElement | null {
  if (!rules.tieBreakHint || result.winnerSeats.length < 2) return null;
  const hint = getLabelText(rules.tieBreakHint);
  return (
    <Notice
      tone="info"
      icon="scale-balance"
      message={translate('matches.choice.tieBreak', { hint })}
    />
  );
}
