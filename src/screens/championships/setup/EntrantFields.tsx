import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { hasCommonPlayer } from '../../../domain/match/seating';
import { MAX_ENTRANT_COUNT, MIN_ENTRANT_COUNT } from '../../../domain/records/championship';
import type { MatchMode } from '../../../domain/records/match';
import { useAppSelector } from '../../../store/hooks';
import {
  selectRoster,
  selectSelectablePlayers,
  selectSelectableTeams,
} from '../../../store/records/recordSelectors';
import { translate } from '../../../translations/translate';
import { CompetitorPicker } from '../../../containers/CompetitorPicker';
import { listModeOptions } from '../../../containers/modeOptions';

interface EntrantFieldsProps {
  mode: MatchMode;
  allowsTeams: boolean;
  entrantIds: readonly string[];
  onChangeMode: (mode: MatchMode) => void;
  onChange: (entrantIds: string[]) => void;
}

export function EntrantFields({
  mode,
  allowsTeams,
  entrantIds,
  onChangeMode,
  onChange,
}: EntrantFieldsProps): ReactElement {
  const roster = useAppSelector(selectRoster);
  const candidates = useAppSelector((state) =>
    mode === 'teams' ? selectSelectableTeams(state) : selectSelectablePlayers(state),
  );
  const canAddEveryone =
    candidates.length > entrantIds.length && candidates.length <= MAX_ENTRANT_COUNT;

  function addEveryone(): void {
    const allIds = [...entrantIds];
    for (const { id } of candidates) {
      if (!allIds.some((otherId) => hasCommonPlayer(roster, otherId, id))) allIds.push(id);
    }
    onChange(allIds);
  }

  return (
    <Section
      title={translate('championships.form.entrants')}
      action={
        canAddEveryone
          ? { label: translate('championships.form.addEveryone'), onPress: addEveryone }
          : undefined
      }
    >
      {allowsTeams && (
        <SegmentedControl options={listModeOptions()} value={mode} onChange={onChangeMode} />
      )}
      {entrantIds.length < MIN_ENTRANT_COUNT && (
        <AppText variant="small" color="textSecondary">
          {translate(`championships.form.entrantHint.${mode}`)}
        </AppText>
      )}
      <CompetitorPicker
        mode={mode}
        selectedIds={entrantIds}
        maxCount={MAX_ENTRANT_COUNT}
        onChange={onChange}
      />
    </Section>
  );
}
