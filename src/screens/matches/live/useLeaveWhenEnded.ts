import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useShowToast } from '../../../components/Toast';
import type { Match } from '../../../domain/records/match';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectAllChampionships } from '../../../store/records/recordSelectors';

/** Leaves Live Match once the match has ended, here or on another device, but never mid-entry or from under another screen. */
export function useLeaveWhenEnded(
  { id, status, championshipId }: Match,
  isEnteringRound: boolean,
): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const hasChampionship = useAppSelector((state) =>
    selectAllChampionships(state).some(
      (championship) => championship.id === championshipId && !championship.deleted,
    ),
  );

  useEffect(() => {
    if (status === 'active' || isEnteringRound || !isFocused) return;
    // An earlier toast offers to undo a score that the confirmed result includes.
    if (status === 'finished') showToast(null);
    if (hasChampionship && championshipId) navigation.popTo('Championship', { championshipId });
    else if (status === 'abandoned') navigation.goBack();
    else navigation.replace('MatchDetail', { matchId: id });
  }, [
    championshipId,
    hasChampionship,
    id,
    isEnteringRound,
    isFocused,
    navigation,
    showToast,
    status,
  ]);
}
