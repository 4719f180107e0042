import type { ReactElement } from 'react';
import { roundScore } from '../../domain/import/scores';
import {
  areDatesKnown,
  type ImportAnswers,
  type ImportQuestions,
  type SheetColumn,
} from '../../domain/import/types';
import { formatDate, formatNumber } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { ChoiceQuestion } from './ChoiceQuestion';
import { ColumnQuestion } from './ColumnQuestion';
import { CorrectionQuestion } from './CorrectionQuestion';
import { DateQuestion, YearQuestion } from './DateQuestions';
import { GameQuestion, WinDirectionQuestions } from './GameQuestions';
import { PlayersQuestion } from './PlayersQuestion';

interface ImportQuestionListProps {
  questions: ImportQuestions;
  columns: SheetColumn[];
  answers: ImportAnswers;
  onChange: (changes: ImportAnswers) => void;
}

export function ImportQuestionList({
  questions,
  columns,
  answers,
  onChange,
}: ImportQuestionListProps): ReactElement {
  const { players, scoreMeaning, game, date, year, dateOrder, decimalSeparator } = questions;
  return (
    <>
      {questions.columns && (
        <ColumnQuestion
          question={questions.columns}
          columns={columns}
          chosenRoles={answers.roleByColumnIndex ?? {}}
          onChange={(roleByColumnIndex) => onChange({ roleByColumnIndex })}
        />
      )}
      {players && (
        <PlayersQuestion
          winnerNames={players.choices}
          selectedNames={answers.playerNames ?? []}
          onChange={(playerNames) => onChange({ playerNames })}
        />
      )}
      {scoreMeaning && (
        <ChoiceQuestion
          title={translate('transfer.questions.scoreMeaning')}
          choices={(['points', scoreMeaning.alternative] as const).map((answer) => ({
            answer,
            title: translate(`transfer.questions.meanings.${answer}.title`),
            subtitle: translate(`transfer.questions.meanings.${answer}.hint`),
          }))}
          answer={answers.scoreMeaning ?? scoreMeaning.answer}
          onChange={(answer) => onChange({ scoreMeaning: answer })}
        />
      )}
      {game && <GameQuestion gameId={answers.gameId} onChange={(gameId) => onChange({ gameId })} />}
      {date && (
        <DateQuestion answer={answers.date} onChange={(answer) => onChange({ date: answer })} />
      )}
      {year && (
        <YearQuestion
          example={year.example}
          answer={answers.year}
          onChange={(answer) => onChange({ year: answer })}
        />
      )}
      {/* Its choices are whole dates, so it waits for the year. */}
      {dateOrder && year?.answer !== null && (
        <ChoiceQuestion
          title={translate('transfer.questions.dateOrder', { example: dateOrder.example })}
          choices={dateOrder.choices.map(({ answer, value }) => ({
            answer,
            title: formatDate(value),
            subtitle: translate(`transfer.questions.${answer}`),
          }))}
          answer={answers.dateOrder ?? dateOrder.answer}
          onChange={(answer) => onChange({ dateOrder: answer })}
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
              subtitle: translate('transfer.questions.countsAs', {
                score: formatNumber(roundScore(value)),
              }),
            };
          })}
          answer={answers.decimalSeparator ?? decimalSeparator.answer}
          onChange={(answer) => onChange({ decimalSeparator: answer })}
        />
      )}
      <WinDirectionQuestions
        questions={questions.winDirections}
        directionByGameId={answers.winDirectionByGameId ?? {}}
        onChange={(winDirectionByGameId) => onChange({ winDirectionByGameId })}
      />
      {questions.corrections && (
        <CorrectionQuestion
          matches={questions.corrections.matches}
          isDateKnown={areDatesKnown(questions)}
          answer={answers.corrections ?? null}
          onChange={(corrections) => onChange({ corrections })}
        />
      )}
    </>
  );
}
