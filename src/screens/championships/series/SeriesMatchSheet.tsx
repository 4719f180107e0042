import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { FieldError } from '../../../components/TextField';
import { getEntrantKey } from '../../../domain/championship/entrants';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { MIN_SERIES_PARTICIPANT_COUNT } from '../../../domain/championship/series';
import { MAX_PARTICIPANT_COUNT } from '../../../domain/limits';
import { getCompetitorId } from '../../../domain/records/match';
import { getProfile } from '../../../domain/roster/profiles';
import { toggleId } from '../../../domain/toggleId';
import { Sheet } from '../../../modals/Sheet';
import { useSingleCall } from '../../../modals/useSingleCall';
import { useAppNavigation } from '../../../navigation/routes';
import { addChampionshipMatch } from '../../../store/championships/fixtureThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate } from '../../../translations/translate';
import { CheckboxIcon } from '../CheckboxIcon';

interface SeriesMatchSheetProps {
  view: ChampionshipView;
  onEnterResult: (entrantIds: string[]) => void;
  onClose: () => void;
}

export function SeriesMatchSheet({
  view: { championship, progress, roster },
  onEnterResult,
  onClose,
}: SeriesMatchSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const resolveUniqueIds = (ids: readonly string[]): string[] => [
    ...new Set(ids.map((id) => getEntrantKey(progress.entrants, id))),
  ];
  const entrantIds = resolveUniqueIds(progress.entrants.activeIds);
  // Defaults to the previous match's participants, who usually play the next one too.
  const [seatedIds, setSeatedIds] = useState(() => {
    const lastSeating = progress.series?.matches[0]?.participants.map(getCompetitorId);
    if (lastSeating) return resolveUniqueIds(lastSeating).filter((id) => entrantIds.includes(id));
    return entrantIds.length <= MAX_PARTICIPANT_COUNT ? entrantIds : [];
  });
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  const isValid =
    seatedIds.length >= MIN_SERIES_PARTICIPANT_COUNT && seatedIds.length <= MAX_PARTICIPANT_COUNT;

  const startMatch = useSingleCall(() => {
    onClose();
    const match = dispatch(addChampionshipMatch(championship.id, seatedIds));
    navigation.navigate('LiveMatch', { matchId: match.id });
  });

  function runIfValid(action: () => void): void {
    setHasTriedToSubmit(true);
    if (isValid) action();
  }

  return (
    <Sheet
      title={translate('championships.series.present')}
      onClose={onClose}
      footer={
        <>
          <FieldError
            message={
              hasTriedToSubmit && !isValid
                ? translate('championships.series.invalidCount')
                : undefined
            }
          />
          <Button
            variant="action"
            icon="play"
            label={translate('matches.new.start')}
            onPress={() => runIfValid(startMatch)}
          />
          <Button
            variant="link"
            label={translate('championships.fixture.enterResult')}
            onPress={() => runIfValid(() => onEnterResult(seatedIds))}
          />
        </>
      }
    >
      <ListCard>
        {entrantIds.map((entrantId) => {
          const { name, members } = getProfile(roster, entrantId);
          const seat = seatedIds.indexOf(entrantId);
          return (
            <ListRow
              key={entrantId}
              role="checkbox"
              aria-checked={seat >= 0}
              title={name}
              leading={<AvatarStack members={members} size={28} maxCount={2} />}
              trailing={
                <>
                  {seat >= 0 && (
                    <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
                      {translate('championships.series.seat', { number: seat + 1 })}
                    </AppText>
                  )}
                  <CheckboxIcon isChecked={seat >= 0} />
                </>
              }
              onPress={() => setSeatedIds(toggleId(seatedIds, entrantId))}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
