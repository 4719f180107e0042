import { useState, type ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Card } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import type { RecordedResult } from '../../../domain/match/create';
import { moveToDay } from '../../../domain/periods';
import type { GameRules } from '../../../domain/records/game';
import type { Profile } from '../../../domain/roster/profiles';
import { DateSheet } from '../../../modals/CalendarSheets';
import { RecordResultSheet } from '../../../modals/RecordResultSheet';
import { formatDate } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import { useNow } from '../../../containers/useNow';

interface PastResultSheetProps {
  rules: GameRules;
  profiles: readonly Profile[];
  onSave: (result: RecordedResult, startedAt: number) => void;
  onClose: () => void;
}

export function PastResultSheet({
  rules,
  profiles,
  onSave,
  onClose,
}: PastResultSheetProps): ReactElement {
  const now = useNow();
  const [startedAt, setStartedAt] = useState(now);
  const [isPickingDate, setIsPickingDate] = useState(false);
  return (
    <>
      <RecordResultSheet
        rules={rules}
        profiles={profiles}
        onSave={(result) => onSave(result, startedAt)}
        onClose={onClose}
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
      </RecordResultSheet>
      {isPickingDate && (
        <DateSheet
          value={startedAt}
          now={now}
          onSelect={(day) => setStartedAt(moveToDay(now, day))}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
