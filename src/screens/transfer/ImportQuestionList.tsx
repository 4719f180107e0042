import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { WrappingRow } from '../../components/layout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { Section } from '../../components/Section';
import { roundScore } from '../../domain/import/scores';
import type { ImportAnswers, ImportQuestions } from '../../domain/import/types';
import { truncateText } from '../../domain/names';
import { formatDate } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { GameQuestion, WinDirectionQuestions } from './GameQuestions';

const MAX_HEADER_LENGTH = 40;

interface ChoiceQuestionProps<Answer> {
  title: string;
  choices: { answer: Answer; title: string; subtitle: string }[];
  answer: Answer | undefined;
  onChange: (answer: Answer) => void;
}

function ChoiceQuestion<Answer extends string>({
  title,
  choices,
  answer,
  onChange,
}: ChoiceQuestionProps<Answer>): ReactElement {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {choices.map((choice) => (
            <ListRow
              key={choice.answer}
              role="radio"
              aria-checked={choice.answer === answer}
              title={choice.title}
              subtitle={choice.subtitle}
              leading={<RadioMark isChecked={choice.answer === answer} />}
              onPress={() => onChange(choice.answer)}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}

interface ColumnQuestionProps {
  columns: ImportQuestions['playerColumns'];
  selectedIndexes: number[];
  onChange: (selectedIndexes: number[]) => void;
}

function ColumnQuestion({ columns, selectedIndexes, onChange }: ColumnQuestionProps): ReactElement {
  return (
    <Section title={translate('transfer.questions.playerColumns')}>
      <WrappingRow>
        {columns.map(({ index, header }) => {
          const isSelected = selectedIndexes.includes(index);
          const otherIndexes = selectedIndexes.filter((other) => other !== index);
          return (
            <Chip
              key={index}
              role="checkbox"
              aria-checked={isSelected}
              label={truncateText(header, MAX_HEADER_LENGTH)}
              trailingIcon={isSelected ? 'check' : 'plus'}
              isHighlighted={isSelected}
              onPress={() => onChange(isSelected ? otherIndexes : [...otherIndexes, index])}
            />
          );
        })}
      </WrappingRow>
    </Section>
  );
}

interface ImportQuestionListProps {
  questions: ImportQuestions;
  answers: ImportAnswers;
  onChange: (answers: ImportAnswers) => void;
}

export function ImportQuestionList({
  questions: { dateOrder, decimalSeparator, game, winDirections, playerColumns },
  answers,
  onChange,
}: ImportQuestionListProps): ReactElement {
  const updateAnswers = (changes: ImportAnswers): void => onChange({ ...answers, ...changes });
  return (
    <>
      {game && (
        <GameQuestion gameId={answers.gameId} onChange={(gameId) => updateAnswers({ gameId })} />
      )}
      {dateOrder && (
        <ChoiceQuestion
          title={translate('transfer.questions.dateOrder', { example: dateOrder.example })}
          choices={dateOrder.choices.map(({ answer, value }) => ({
            answer,
            title: formatDate(value),
            subtitle: translate(`transfer.questions.${answer}`),
          }))}
          answer={answers.dateOrder}
          onChange={(answer) => updateAnswers({ dateOrder: answer })}
        />
      )}
      {decimalSeparator && (
        <ChoiceQuestion
          title={translate('transfer.questions.number', { example: decimalSeparator.example })}
          choices={decimalSeparator.choices.map(({ answer, value }) => {
            const kind = decimalSeparator.example.includes(answer) ? 'decimals' : 'thousands';
            return {
              answer,
              title: translate(`transfer.questions.${kind}`),
              subtitle: translate('transfer.questions.countsAs', { score: roundScore(value) }),
            };
          })}
          answer={answers.decimalSeparator}
          onChange={(answer) => updateAnswers({ decimalSeparator: answer })}
        />
      )}
      <WinDirectionQuestions
        questions={winDirections}
        directionByGameId={answers.winDirectionByGameId ?? {}}
        onChange={(winDirectionByGameId) => updateAnswers({ winDirectionByGameId })}
      />
      {playerColumns.length > 0 && (
        <ColumnQuestion
          columns={playerColumns}
          selectedIndexes={
            answers.playerColumnIndexes ??
            playerColumns.filter(({ isPlayer }) => isPlayer).map(({ index }) => index)
          }
          onChange={(playerColumnIndexes) => updateAnswers({ playerColumnIndexes })}
        />
      )}
    </>
  );
}
