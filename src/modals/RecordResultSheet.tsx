import { useState, type ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { Card } from '../components/layout';
import { ListRow } from '../components/ListRow';
import type { RecordedResult } from '../domain/match/create';
import {
  getFinishOptions,
  RULE_CHOICE,
  type ResultRequirements,
  type RuleResult,
} from '../domain/match/resultChoice';
import { moveToDay } from '../domain/periods';
import type { GameRules } from '../domain/records/game';
import type { Profile } from '../domain/roster/profiles';
import { computeRanks, getLeaderSeats } from '../domain/scoring';
import { formatDate } from '../formatters/format';
import { translate } from '../translations/translate';
import { DateSheet } from './CalendarSheets';
import { ResultFormSheet, type ResultForm, type TypedTotals } from './ResultFormSheet';

interface RecordResultSheetProps extends ResultRequirements {
  rules: GameRules;
  profiles: readonly Profile[];
  /** The default and the maximum of the result's `startedAt`. */
  now: number;
  /** The result has `ranks` if the user chose its order; otherwise the totals give the order. */
  onSave: (result: RecordedResult) => void;
  /** Also called before `onSave`. */
  onClose: () => void;
}

/** Takes final scores, or none, and the outcome of a match that was not scored live. */
export function RecordResultSheet({
  now,
  onSave,
  ...formProps
}: RecordResultSheetProps): ReactElement {
  const { rules, profiles } = formProps;
  const [pickedStartTime, setPickedStartTime] = useState<number>();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const startedAt = pickedStartTime ?? now;

  function computeResult(typedTotals: TypedTotals): RuleResult {
    const keys = profiles.map((_, seat) => String(seat));
    const totals = keys.map((key) => typedTotals.get(key) ?? null);
    return {
      keys,
      totals,
      ranks: computeRanks(rules, totals),
      winnerSeats: getLeaderSeats(rules, totals),
    };
  }

  function saveResult({ result, choice = RULE_CHOICE }: ResultForm): void {
    onSave({
      totals: result.totals,
      ...getFinishOptions(choice, result),
      startedAt,
    });
  }

  return (
    <>
      <ResultFormSheet
        {...formProps}
        title={translate('matches.record.title')}
        hasTotalFields
        isDirty={pickedStartTime !== undefined}
        getResult={computeResult}
        onSave={saveResult}
      >
        <Card>
          <ListRow
            title={translate('matches.record.date')}
            subtitle={formatDate(startedAt)}
            leading={<IconTile name="calendar-outline" />}
            trailing={<Icon name="chevron-down" />}
            onPress={() => setIsPickingDate(true)}
          />
        </Card>
      </ResultFormSheet>
      {isPickingDate && (
        <DateSheet
          value={startedAt}
          now={now}
          onSelect={(day) => setPickedStartTime(moveToDay(now, day))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
