import type { SegmentOption } from '../components/SegmentedControl';
import type { MatchMode } from '../domain/records/match';
import { translate } from '../translations/translate';

export function listModeOptions(): SegmentOption<MatchMode>[] {
  return [
    { value: 'individual', label: translate('matches.new.individual') },
    { value: 'teams', label: translate('matches.new.teams') },
  ];
}
