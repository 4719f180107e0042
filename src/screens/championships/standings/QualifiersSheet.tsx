import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { FieldError } from '../../../components/TextField';
import { listSlotIds } from '../../../domain/championship/entrants';
import {
  acceptGroups,
  decideQualifiers,
  getQualification,
  type Qualification,
} from '../../../domain/championship/groups';
import type { LeagueTable } from '../../../domain/championship/league';
import type { ChampionshipView } from '../../../domain/championship/progress';
import type { Championship } from '../../../domain/records/championship';
import { getProfile } from '../../../domain/roster/profiles';
import type { Roster } from '../../../domain/roster/roster';
import { toggleId } from '../../../domain/toggleId';
import { describeGroup, listEntrantNames } from '../../../formatters/championshipText';
import { formatOrdinal, joinDetails } from '../../../formatters/format';
import { Sheet } from '../../../modals/Sheet';
import { updateDecisions } from '../../../store/championships/championshipThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate } from '../../../translations/translate';
import { CheckboxIcon } from '../CheckboxIcon';

function describeTie(roster: Roster, { tiedIds, openSlotCount }: Qualification): string {
  const names = listEntrantNames(roster, tiedIds);
  return translate('championships.qualifiers.pickHint', { names, count: openSlotCount });
}

interface GroupSectionProps {
  table: LeagueTable;
  qualification: Qualification;
  roster: Roster;
  pickedIds: readonly string[];
  /** Empty while a tie is unresolved. */
  seedIds: readonly string[];
  onToggle: (entrantId: string) => void;
}

function GroupSection({
  table,
  qualification,
  roster,
  pickedIds,
  seedIds,
  onToggle,
}: GroupSectionProps): ReactElement {
  const { qualifiedIds, tiedIds } = qualification;
  return (
    <Section title={describeGroup(table.groupIndex) || translate('championships.onlyGroup')}>
      {tiedIds.length > 0 && <Notice tone="info" message={describeTie(roster, qualification)} />}
      <ListCard>
        {table.rows.map(({ entrantId, rank, standingPoints }) => {
          const { name, members } = getProfile(roster, entrantId);
          const rowProps = {
            title: name,
            subtitle: joinDetails(
              formatOrdinal(rank),
              translate('championships.table.points', { count: standingPoints }),
              seedIds.includes(entrantId) &&
                translate('championships.qualifiers.seed', {
                  number: seedIds.indexOf(entrantId) + 1,
                }),
            ),
            leading: <AvatarStack members={members} size={28} maxCount={2} />,
          };
          if (!tiedIds.includes(entrantId)) {
            const badge = qualifiedIds.includes(entrantId) ? (
              <Badge tone="success" label={translate('championships.qualifiers.advances')} />
            ) : (
              <Badge tone="neutral" label={translate('championships.qualifiers.eliminated')} />
            );
            return <ListRow key={entrantId} {...rowProps} trailing={badge} />;
          }
          const isPicked = pickedIds.includes(entrantId);
          return (
            <ListRow
              key={entrantId}
              {...rowProps}
              role="checkbox"
              aria-checked={isPicked}
              accessibilityLabel={name}
              trailing={<CheckboxIcon isChecked={isPicked} />}
              onPress={() => onToggle(entrantId)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

interface QualifiersSheetProps {
  view: ChampionshipView;
  qualifiersPerGroup: number;
  onConfirmed: () => void;
  onClose: () => void;
}

export function QualifiersSheet({
  view: { championship, progress, roster },
  qualifiersPerGroup,
  onConfirmed,
  onClose,
}: QualifiersSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [pickedIds, setPickedIds] = useState(
    () => progress.bracket?.seedIds.filter((id) => id !== null) ?? [],
  );
  const [hasTriedToConfirm, setHasTriedToConfirm] = useState(false);
  const isCorrection = championship.decisions.qualifierIds !== null;
  const tables = progress.league?.tables ?? [];
  const groups = tables.map((table) => ({
    table,
    qualification: getQualification(table, qualifiersPerGroup),
  }));
  const unresolvedTie = groups.find(
    ({ qualification: { tiedIds, openSlotCount } }) =>
      tiedIds.filter((id) => pickedIds.includes(id)).length !== openSlotCount,
  )?.qualification;
  const decisions = unresolvedTie ? null : decideQualifiers(tables, qualifiersPerGroup, pickedIds);

  function saveDecisions(changes: Partial<Championship['decisions']>): void {
    onClose();
    dispatch(updateDecisions(championship.id, changes));
    onConfirmed();
  }

  function confirmQualifiers(): void {
    setHasTriedToConfirm(true);
    if (!decisions) return;
    saveDecisions({
      ...decisions,
      qualifierIds: listSlotIds(progress.entrants, decisions.qualifierIds),
    });
  }

  return (
    <Sheet
      title={translate('championships.qualifiers.title')}
      onClose={onClose}
      footer={
        <>
          <FieldError
            message={
              hasTriedToConfirm && unresolvedTie ? describeTie(roster, unresolvedTie) : undefined
            }
          />
          <Button
            label={translate(`championships.qualifiers.${isCorrection ? 'update' : 'confirm'}`)}
            onPress={confirmQualifiers}
          />
          {isCorrection && (
            <Button
              variant="secondary"
              label={translate('championships.qualifiers.keep')}
              onPress={() => saveDecisions(acceptGroups(tables, qualifiersPerGroup))}
            />
          )}
        </>
      }
    >
      {isCorrection && (
        <AppText color="textSecondary">{translate('championships.qualifiers.changedHint')}</AppText>
      )}
      <AppText variant="small" color="textSecondary">
        {translate('championships.qualifiers.seedingHint')}
      </AppText>
      {groups.map((group) => (
        <GroupSection
          key={group.table.groupIndex}
          {...group}
          roster={roster}
          pickedIds={pickedIds}
          seedIds={decisions?.qualifierIds ?? []}
          onToggle={(entrantId) => setPickedIds(toggleId(pickedIds, entrantId))}
        />
      ))}
    </Sheet>
  );
}
