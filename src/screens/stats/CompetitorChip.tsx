import { useMemo, useState, type ReactElement } from 'react';
import { AvatarStack } from '../../components/Avatar';
import { Chip } from '../../components/Chip';
import { createCompetitorOption } from '../../containers/competitorOption';
import { sortByName } from '../../domain/names';
import { getCompetitorId } from '../../domain/records/match';
import { getProfile, type Profile } from '../../domain/roster/profiles';
import { listCanonicalRecords, resolveId } from '../../domain/roster/roster';
import { PickerSheet } from '../../modals/PickerSheet';
import type { StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';

interface CompetitorChipProps {
  source: StatisticsSource;
  profile: Profile;
  onChange: (competitorId: string) => void;
}

/** Lists players, then teams. An archived or deleted one is listed if it has a match. */
function listCompetitors({ matches, roster }: StatisticsSource): Profile[] {
  const playedIds = new Set<string>();
  for (const participant of matches.flatMap(({ participants }) => participants)) {
    playedIds.add(resolveId(roster, getCompetitorId(participant)));
    for (const memberId of participant.memberIds) playedIds.add(resolveId(roster, memberId));
  }
  return [
    ...sortByName(listCanonicalRecords(roster.playersById)),
    ...sortByName(listCanonicalRecords(roster.teamsById)),
  ]
    .filter(({ id, archived, deleted }) => playedIds.has(id) || !(archived || deleted))
    .map(({ id }) => getProfile(roster, id));
}

function CompetitorSheet({
  source,
  profile,
  onChange,
  onClose,
}: CompetitorChipProps & { onClose: () => void }): ReactElement {
  const competitors = useMemo(() => listCompetitors(source), [source]);
  return (
    <PickerSheet
      title={translate('stats.filters.pickCompetitor')}
      options={competitors.map(createCompetitorOption)}
      selectedValue={profile.id}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}

export function CompetitorChip(props: CompetitorChipProps): ReactElement {
  const { name, members } = props.profile;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={translate('stats.filters.competitor', { name })}
        leading={<AvatarStack members={members} size={24} maxCount={3} />}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CompetitorSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
