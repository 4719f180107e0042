import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import {
  COLUMN_ROLES,
  type ColumnRole,
  type ImportQuestions,
  type SheetColumn,
} from '../../domain/import/types';
import { PickerSheet } from '../../modals/PickerSheet';
import { translate } from '../../translations/translate';
import { ChoiceQuestion } from './ChoiceQuestion';
import { ColumnRow, ROLE_ICONS } from './ColumnRow';
import { describeSamples, shortenHeader } from './importText';

const NO_SCORE = -1;
const PAGE_SIZE = 10;

type RoleByColumnIndex = Record<number, ColumnRole>;

interface ColumnListProps {
  columns: SheetColumn[];
  /** The user's choices, which `columns` reflects only once the file was read again. */
  chosenRoles: RoleByColumnIndex;
  onChange: (chosenRoles: RoleByColumnIndex) => void;
}

function RolePicker({
  column,
  onSelect,
  onClose,
}: {
  column: SheetColumn;
  onSelect: (role: ColumnRole) => void;
  onClose: () => void;
}): ReactElement {
  return (
    <PickerSheet
      title={translate('transfer.columns.pickRole', { header: shortenHeader(column) })}
      options={COLUMN_ROLES.map((role) => ({
        value: role,
        label: translate(`transfer.columns.roles.${role}.title`),
        description: translate(`transfer.columns.roles.${role}.hint`),
        leading: <Icon name={ROLE_ICONS[role]} color="accent" />,
      }))}
      selectedValue={column.role}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

/** Each column with sample values and its role, which a tap changes. */
export function ColumnList({ columns, chosenRoles, onChange }: ColumnListProps): ReactElement {
  const [pickedColumn, setPickedColumn] = useState<SheetColumn | null>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>
        {columns.slice(0, visibleCount).map((guessedColumn) => {
          const column = {
            ...guessedColumn,
            role: chosenRoles[guessedColumn.index] ?? guessedColumn.role,
          };
          return (
            <ColumnRow key={column.index} column={column} onPress={() => setPickedColumn(column)} />
          );
        })}
        {columns.length > visibleCount && (
          <Button
            variant="link"
            label={translate('transfer.columns.showMore')}
            onPress={() => setVisibleCount(visibleCount * 5)}
          />
        )}
      </ListCard>
      {pickedColumn && (
        <RolePicker
          column={pickedColumn}
          onSelect={(role) => onChange({ ...chosenRoles, [pickedColumn.index]: role })}
          onClose={() => setPickedColumn(null)}
        />
      )}
    </>
  );
}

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
