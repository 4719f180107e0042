import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { ColumnRole, ImportQuestions, SheetColumn } from '../../domain/import/types';
import { translate } from '../../translations/translate';
import { ChoiceQuestion } from './ChoiceQuestion';
import { ColumnList, type ColumnListProps } from './ColumnList';
import { describeSamples, shortenHeader } from './importText';

const NO_SCORE = -1;

interface ColumnQuestionProps extends ColumnListProps {
  question: NonNullable<ImportQuestions['columns']>;
}

/** Asks about the columns whose role the evidence leaves open. */
export function ColumnQuestion({
  question,
  columns: allColumns,
  chosenRoles,
  onChange,
}: ColumnQuestionProps): ReactElement {
  const columns = allColumns.filter(({ index }) => question.indexes.includes(index));
  const isAnswered = columns.every(({ index }) => index in chosenRoles);
  const chooseRoles = (getRole: (column: SheetColumn) => ColumnRole): void =>
    onChange({
      ...chosenRoles,
      ...Object.fromEntries(columns.map((column) => [column.index, getRole(column)])),
    });

  if (question.kind === 'score') {
    const scoreColumn = columns.find(({ index }) => chosenRoles[index] === 'seatScore');
    return (
      <ChoiceQuestion
        title={translate('transfer.questions.scoreColumn')}
        choices={[
          ...columns.map((column) => ({
            answer: column.index,
            title: shortenHeader(column),
            subtitle: describeSamples(column),
          })),
          {
            answer: NO_SCORE,
            title: translate('transfer.questions.noScore'),
            subtitle: translate('transfer.questions.noScoreHint'),
          },
        ]}
        answer={isAnswered ? (scoreColumn?.index ?? NO_SCORE) : null}
        onChange={(answer) =>
          chooseRoles(({ index }) => (index === answer ? 'seatScore' : 'ignored'))
        }
      />
    );
  }
  return (
    <Section title={translate('transfer.questions.roles', { count: columns.length })}>
      {!isAnswered && <Notice tone="warning" message={translate('transfer.questions.rolesHint')} />}
      <ColumnList columns={columns} chosenRoles={chosenRoles} onChange={onChange} />
      {!isAnswered && (
        <Button
          variant="secondary"
          icon="check"
          label={translate('transfer.questions.confirmRoles')}
          onPress={() => chooseRoles(({ index, role }) => chosenRoles[index] ?? role)}
        />
      )}
    </Section>
  );
}
