import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { ScrollContent } from '../../../components/ScrollContent';
import { useShowToast } from '../../../components/Toast';
import { AppScreen } from '../../../containers/AppScreen';
import { countOpenSlots, hasEnteredPlayer } from '../../../domain/championship/entrantEdits';
import type { ChampionshipView } from '../../../domain/championship/progress';
import { getEntrantName } from '../../../formatters/championshipText';
import { joinDetails } from '../../../formatters/format';
import { MenuSheet, type MenuItem } from '../../../modals/MenuSheet';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  joinChampionship,
  reinstateInChampionship,
  restoreEntrants,
} from '../../../store/championships/entrantThunks';
import { useAppDispatch } from '../../../store/hooks';
import { translate } from '../../../translations/translate';
import { ChampionshipLoader } from '../ChampionshipLoader';
import { EntrantPicker } from './EntrantPicker';
import { EntrantRow } from './EntrantRow';
import { ReplaceSheet } from './ReplaceSheet';
import { WithdrawSheet } from './WithdrawSheet';

type OpenSheet =
  | { kind: 'add' }
  | { kind: 'menu' | 'withdraw' | 'pickReplacement'; entrantId: string }
  | { kind: 'replace'; entrantId: string; replacementId: string };

function LoadedEntrants({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, roster } = view;
  const { slots, activeIds, withdrawnIds } = progress.entrants;
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openSlotCount = countOpenSlots(championship, progress);

  function addWithUndo(ids: string[]): void {
    const joinedIds = dispatch(joinChampionship(championship.id, ids));
    showToast({
      message: translate(`championships.entrants.added.${championship.mode}`, {
        count: joinedIds.length,
      }),
      action: {
        label: translate('common.undo'),
        onPress: () => dispatch(restoreEntrants(championship, joinedIds)),
      },
    });
  }

  function listMenuItems(entrantId: string): MenuItem[] {
    const replaceItem: MenuItem = {
      icon: 'account-switch-outline',
      label: translate('championships.entrants.replace'),
      description: translate('championships.entrants.replaceDescription'),
      onPress: () => setSheet({ kind: 'pickReplacement', entrantId }),
    };
    const reinstateItem: MenuItem = {
      icon: 'account-arrow-left-outline',
      label: translate('championships.entrants.reinstate'),
      description: translate(
        progress.draw
          ? 'championships.entrants.reinstateDrawnDescription'
          : 'championships.entrants.reinstateDescription',
      ),
      onPress: () => dispatch(reinstateInChampionship(championship.id, entrantId)),
    };
    const withdrawItem: MenuItem = {
      icon: 'exit-run',
      label: translate('championships.entrants.withdraw'),
      description: translate('championships.entrants.withdrawDescription'),
      isDestructive: true,
      onPress: () => setSheet({ kind: 'withdraw', entrantId }),
    };
    if (!withdrawnIds.includes(entrantId)) return [replaceItem, withdrawItem];
    // A withdrawn team's player may have joined another team since.
    return hasEnteredPlayer(progress, entrantId) ? [replaceItem] : [reinstateItem, replaceItem];
  }

  return (
    <AppScreen
      title={translate('championships.entrants.title')}
      subtitle={joinDetails(
        championship.name,
        translate(`championships.entrantCount.${championship.mode}`, { count: activeIds.length }),
      )}
      footer={
        openSlotCount > 0 && (
          <Button
            icon="account-plus-outline"
            label={translate('championships.entrants.add')}
            onPress={() => setSheet({ kind: 'add' })}
          />
        )
      }
    >
      <ScrollContent>
        <ListCard>
          {slots.map((slot) => (
            <EntrantRow
              key={slot.id}
              slot={slot}
              roster={roster}
              onPress={() => setSheet({ kind: 'menu', entrantId: slot.holderId })}
            />
          ))}
        </ListCard>
      </ScrollContent>
      {sheet?.kind === 'add' && (
        <EntrantPicker
          view={view}
          title={translate('championships.entrants.add')}
          maxCount={openSlotCount}
          onPick={addWithUndo}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={getEntrantName(roster, sheet.entrantId)}
          items={listMenuItems(sheet.entrantId)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'withdraw' && (
        <WithdrawSheet view={view} entrantId={sheet.entrantId} onClose={closeSheet} />
      )}
      {sheet?.kind === 'pickReplacement' && (
        <EntrantPicker
          view={view}
          title={translate('championships.entrants.replaceTitle', {
            name: getEntrantName(roster, sheet.entrantId),
          })}
          maxCount={1}
          replacedId={sheet.entrantId}
          onPick={([replacementId]) => {
            if (replacementId)
              setSheet({ kind: 'replace', entrantId: sheet.entrantId, replacementId });
          }}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'replace' && (
        <ReplaceSheet
          view={view}
          entrantId={sheet.entrantId}
          replacementId={sheet.replacementId}
          onClose={closeSheet}
        />
      )}
    </AppScreen>
  );
}

export function EntrantsScreen({ route }: StackScreenProps<'Entrants'>): ReactElement {
  return (
    <ChampionshipLoader championshipId={route.params.championshipId}>
      {(view) => <LoadedEntrants view={view} />}
    </ChampionshipLoader>
  );
}
