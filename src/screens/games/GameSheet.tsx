import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GameArtwork, GameCoverGround } from '../../components/covers/GameCover';
import { Column, Fill } from '../../components/layout';
import { useShowToast } from '../../components/Toast';
import { useConfirmSaved } from '../../containers/useConfirmSaved';
import { useReportActions } from '../../containers/useReportActions';
import { useStatusActions } from '../../containers/useStatusActions';
import { findTemplateRules, pickRuleFields } from '../../domain/games/gameChanges';
import { isTemplate, type ListedGame } from '../../domain/games/templates';
import type { Game, GameFields } from '../../domain/records/game';
import { joinDetails } from '../../formatters/format';
import { getGameName } from '../../formatters/gameText';
import { describeRules } from '../../formatters/ruleText';
import { describePlayerCount, describeScoring } from '../../formatters/scoringText';
import { type MenuItem, MenuItemList } from '../../modals/MenuSheet';
import { Sheet } from '../../modals/Sheet';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { updateRecord } from '../../store/roster/rosterThunks';
import { translate } from '../../translations/translate';

const BANNER_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: 16,
  paddingVertical: 12,
  borderRadius: 16,
} as const;

interface GameSheetProps {
  game: ListedGame;
  activityText: string | undefined;
  onMerge: (game: Game) => void;
  /** Also called before each action. */
  onClose: () => void;
}

function useGameActions(game: ListedGame, onMerge: GameSheetProps['onMerge']): MenuItem[] {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const confirmSaved = useConfirmSaved();
  const getStatusActions = useStatusActions('games');
  const { getHistoryAction } = useReportActions('games');

  function resetRules(templateRules: Partial<GameFields>): void {
    const setRules = (rules: Partial<GameFields>): void =>
      dispatch(updateRecord('games', game.id, rules));
    setRules(templateRules);
    confirmSaved(() =>
      showToast({
        message: translate('games.reset.done', { name: getGameName(game) }),
        action: { label: translate('common.undo'), onPress: () => setRules(pickRuleFields(game)) },
      }),
    );
  }

  const editActions: MenuItem[] = [
    {
      icon: 'pencil-outline',
      label: translate('games.edit'),
      onPress: () => navigation.navigate('GameEditor', { gameId: game.id }),
    },
    {
      icon: 'content-copy',
      label: translate('games.duplicate'),
      onPress: () => navigation.navigate('GameEditor', { duplicateOfId: game.id }),
    },
  ];
  if (isTemplate(game)) return editActions;

  const templateRules = findTemplateRules(game);
  if (templateRules) {
    editActions.unshift({
      icon: 'restore',
      label: translate('games.reset.action'),
      description: translate('games.reset.hint'),
      onPress: () => resetRules(templateRules),
    });
  }
  return [
    ...editActions,
    getHistoryAction(game.id),
    { icon: 'call-merge', label: translate('games.merge.action'), onPress: () => onMerge(game) },
    ...getStatusActions({ ...game, name: getGameName(game) }),
  ];
}

/** A game's rules, how it is scored, and every action on it. */
export function GameSheet({ game, activityText, onMerge, onClose }: GameSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const actions = useGameActions(game, onMerge);
  const details = joinDetails(describePlayerCount(game), activityText);

  function startMatch(): void {
    onClose();
    navigation.navigate('NewMatch', { gameId: game.id });
  }

  return (
    <Sheet
      title={getGameName(game)}
      onClose={onClose}
      footer={
        <Button variant="action" icon="play" label={translate('games.play')} onPress={startMatch} />
      }
    >
      <GameCoverGround game={game} style={BANNER_STYLE}>
        <Fill>
          <Column $gap={4}>
            <AppText variant="label" color="onColor">
              {describeRules(game)}
            </AppText>
            {details !== '' && (
              <AppText variant="small" color="onColorSecondary">
                {details}
              </AppText>
            )}
          </Column>
        </Fill>
        <GameArtwork game={game} size={88} />
      </GameCoverGround>
      <Column $gap={4}>
        <AppText role="heading" variant="heading">
          {translate('games.howScored')}
        </AppText>
        <AppText color="textSecondary">{describeScoring(game)}</AppText>
      </Column>
      <MenuItemList items={actions} onClose={onClose} />
    </Sheet>
  );
}
