import type { ReactElement } from 'react';
import { correctResult } from '../../../domain/match/correctResult';
import {
  getRuleResult,
  getStoredChoice,
  requiresSingleWinner,
  requiresOrder,
} from '../../../domain/match/resultChoice';
import { getPlayedRounds } from '../../../domain/records/match';
import { ResultFormSheet } from '../../../modals/ResultFormSheet';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';
import { useMatchEdit } from '../useMatchEdit';

interface CorrectResultSheetProps {
  view: MatchView;
  onClose: () => void;
}

/** Changes the winner or the order of a finished match, and its totals if it has no rounds. */
export function CorrectResultSheet({
  view: { match, profiles },
  onClose,
}: CorrectResultSheetProps): ReactElement {
  const saveEdit = useMatchEdit(match.id);
  return (
    <ResultFormSheet
      title={translate('matches.detail.changeResult')}
      rules={match.ruleSnapshot}
      profiles={profiles}
      requiresSingleWinner={requiresSingleWinner(match)}
      requiresOrder={requiresOrder(match)}
      hasTotalFields={getPlayedRounds(match).length === 0}
      initialChoice={getStoredChoice(match)}
      getResult={(totals) => getRuleResult(correctResult(match, { totals }, match.updatedAt))}
      onSave={({ typedTotals: totals, choice }) =>
        saveEdit(
          (current, now) => correctResult(current, { totals, choice }, now),
          translate('matches.detail.resultSaved'),
        )
      }
      onClose={onClose}
    />
  );
}
