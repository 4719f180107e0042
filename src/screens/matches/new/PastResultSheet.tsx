import type { ReactElement } from 'react';
import { useNow } from '../../../containers/useNow';
import type { RecordedResult } from '../../../domain/match/create';
import type { GameRules } from '../../../domain/records/game';
import type { Profile } from '../../../domain/roster/profiles';
import { RecordResultSheet } from '../../../modals/RecordResultSheet';

interface PastResultSheetProps {
  rules: GameRules;
  profiles: readonly Profile[];
  onSave: (result: RecordedResult) => void;
  onClose: () => void;
}

export function PastResultSheet(props: PastResultSheetProps): ReactElement {
  return <RecordResultSheet {...props} hasDateField now={useNow()} />;
}
