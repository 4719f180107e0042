import { useState, type ReactElement, type ReactNode } from 'react';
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

/** With the date field, the saved result has `startedAt`. `now` is its default and its maximum. */
type DateProps = { hasDateField?: false; now?: number } | { hasDateField: boolean; now: number };

type RecordResultSheetProps = ResultRequirements &
  DateProps & {
    rules: GameRules;
    profiles: readonly Profile[];
    /** Further fields, shown above the scores. */
    children?: ReactNode;
    /** The result has `ranks` if its order was chosen by hand; otherwise the totals give the order. */
    onSave: (result: RecordedResult) => void;
    /** Also called before `onSave`. */
    onClose: () => void;
  };

/** Takes final scores, or none, and the outcome of a match that was not scored live. */
export function RecordResultSheet({
  hasDateField = false,
  now = 0,
  children,
  onSave,
  ...formProps
}: RecordResultSheetProps): ReactElement {
  const { rules, profiles } = formProps;
  const [pickedStart, setPickedStart] = useState<number>();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const startedAt = pickedStart ?? now;

  function getResult(typedTotals: TypedTotals): RuleResult {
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
      ...(hasDateField && { startedAt }),
    });
  }

  return (
    <>
      <ResultFormSheet
        {...formProps}
        title={translate('matches.record.title')}
        hasTotalFields
        isDirty={pickedStart !== undefined}
        getResult={getResult}
        onSave={saveResult}
      >
        {hasDateField && (
          <Card>
            <ListRow
              title={translate('matches.record.date')}
              subtitle={formatDate(startedAt)}
              leading={<IconTile name="calendar-outline" />}
              trailing={<Icon name="chevron-down" />}
              onPress={() => setIsPickingDate(true)}
            />
          </Card>
        )}
        {children}
      </ResultFormSheet>
      {isPickingDate && (
        <DateSheet
          value={startedAt}
          now={now}
          onSelect={(day) => setPickedStart(moveToDay(now, day))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
