import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { GameCoverTile } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Column, WrappingRow } from '../../components/layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { Section } from '../../components/Section';
import { type ImportQuestions, type WinDirection } from '../../domain/import/types';
import { getGameName } from '../../formatters/gameText';
import { PickerSheet } from '../../modals/PickerSheet';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectSelectableGames } from '../../store/records/recordSelectors';
import { describeRules } from '../../formatters/ruleText';
import { translate } from '../../translations/translate';
import { createGameOption } from '../../containers/gameOption';
import { TruncatedList } from './TruncatedList';

const WIN_DIRECTIONS: readonly WinDirection[] = ['highest', 'lowest'];

const DirectionRow = styled(Column)`
  padding: 12px 14px;
`;

interface GameQuestionProps {
  gameId: string | undefined;
  onChange: (gameId: string) => void;
}

/** Asks for the game of the matches that name none. */
export function GameQuestion({ gameId, onChange }: GameQuestionProps): ReactElement {
  const navigation = useAppNavigation();
  const games = useAppSelector(selectSelectableGames);
  const [isPicking, setIsPicking] = useState(false);
  const game = games.find(({ id }) => id === gameId);
  return (
    <Section title={translate('transfer.questions.game')}>
      <ListCard>
        <ListRow
          title={game ? getGameName(game) : translate('transfer.questions.pickGame')}
          titleColor={game ? 'textPrimary' : 'accent'}
          subtitle={game ? describeRules(game) : translate('transfer.questions.gameHint')}
          leading={game ? <GameCoverTile game={game} /> : <IconTile name="help" />}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsPicking(true)}
        />
      </ListCard>
      {isPicking && (
        <PickerSheet
          title={translate('transfer.questions.pickGame')}
          options={games.map(createGameOption)}
          selectedValue={gameId}
          footer={
            <Button
              variant="secondary"
              icon="plus"
              label={translate('transfer.questions.newGame')}
              onPress={() => {
                setIsPicking(false);
                navigation.navigate('GameEditor');
              }}
            />
          }
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

interface WinDirectionQuestionsProps {
  questions: ImportQuestions['winDirections'];
  directionByGameId: Record<string, WinDirection>;
  onChange: (directionByGameId: Record<string, WinDirection>) => void;
}

/** Asks, for each game that the import creates, whether the highest or the lowest score wins. */
export function WinDirectionQuestions({
  questions,
  directionByGameId,
  onChange,
}: WinDirectionQuestionsProps): ReactElement {
  const answeredQuestions = questions.map((question) => ({
    ...question,
    answer: directionByGameId[question.gameId] ?? question.answer,
  }));
  const openIds = answeredQuestions.flatMap(({ gameId, answer }) => (answer ? [] : [gameId]));
  const chooseHighestForRest = (): void =>
    onChange({
      ...directionByGameId,
      ...Object.fromEntries(openIds.map((id) => [id, 'highest' as const])),
    });
  return (
    <>
      <TruncatedList
        title={translate('transfer.questions.winDirection')}
        items={answeredQuestions}
        renderItem={({ gameId, gameName, answer }) => (
          <DirectionRow>
            <AppText variant="label">{gameName}</AppText>
            <WrappingRow role="radiogroup" aria-label={gameName}>
              {WIN_DIRECTIONS.map((direction) => (
                <Chip
                  key={direction}
                  role="radio"
                  aria-checked={direction === answer}
                  isHighlighted={direction === answer}
                  leading={<RadioMark isChecked={direction === answer} />}
                  label={translate(`transfer.questions.${direction}`)}
                  onPress={() => onChange({ ...directionByGameId, [gameId]: direction })}
                />
              ))}
            </WrappingRow>
          </DirectionRow>
        )}
      />
      {questions.length > 1 && openIds.length > 0 && (
        <Button
          variant="secondary"
          isCompact
          label={translate('transfer.questions.highestForRest')}
          onPress={chooseHighestForRest}
        />
      )}
    </>
  );
}
