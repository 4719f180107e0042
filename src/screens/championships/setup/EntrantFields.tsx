import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { CompetitorPicker } from '../../../containers/CompetitorPicker';
import { listModeOptions } from '../../../containers/modeOptions';
import { useSelectableCompetitors } from '../../../containers/useSelectableCompetitors';
import type { IntegerRange } from '../../../domain/championship/setup';
import { hasCommonPlayer } from '../../../domain/match/seating';
import { MAX_STORED_ENTRANT_COUNT } from '../../../domain/records/championship';
import type { MatchMode } from '../../../domain/records/match';
import { useAppSelector } from '../../../store/hooks';
import { selectRoster } from '../../../store/records/recordSelectors';
import { translate } from '../../../translations/translate';
import { NameListSheet } from '../entrants/NameListSheet';

interface EntrantFieldsProps {
  mode: MatchMode;
  allowsTeams: boolean;
  entrantIds: readonly string[];
  /** The limits of the chosen format. The list itself takes up to `MAX_STORED_ENTRANT_COUNT`. */
  range: IntegerRange;
  onChangeMode: (mode: MatchMode) => void;
  onChange: (entrantIds: string[], mode: MatchMode) => void;
}

export function EntrantFields({
  mode,
  allowsTeams,
  entrantIds,
  range,
  onChangeMode,
  onChange,
}: EntrantFieldsProps): ReactElement {
  const roster = useAppSelector(selectRoster);
  const candidates = useSelectableCompetitors(mode);
  const [isTyping, setIsTyping] = useState(false);
  const canAddEveryone =
    candidates.length > entrantIds.length && candidates.length <= MAX_STORED_ENTRANT_COUNT;

  function addEveryone(): void {
    const allIds = [...entrantIds];
    for (const { id } of candidates) {
      if (!allIds.some((otherId) => hasCommonPlayer(roster, otherId, id))) allIds.push(id);
    }
    onChange(allIds, mode);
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
      {entrantIds.length < range.minimum && (
        <AppText variant="small" color="textSecondary">
          {translate(`championships.form.entrantHint.${mode}`, { ...range })}
        </AppText>
      )}
      {entrantIds.length < MAX_STORED_ENTRANT_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="playlist-edit"
          label={translate('championships.names.open')}
          onPress={() => setIsTyping(true)}
        />
      )}
      <CompetitorPicker
        mode={mode}
        selectedIds={entrantIds}
        maxCount={MAX_STORED_ENTRANT_COUNT}
        onChange={(ids) => onChange(ids, mode)}
      />
      {isTyping && (
        <NameListSheet
          mode={mode}
          canSwitchToTeams={allowsTeams && entrantIds.length === 0}
          enteredIds={entrantIds}
          maxCount={MAX_STORED_ENTRANT_COUNT - entrantIds.length}
          onAdd={(ids, listMode) => onChange([...entrantIds, ...ids], listMode)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Section>
  );
}
