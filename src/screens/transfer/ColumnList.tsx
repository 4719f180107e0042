import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { COLUMN_ROLES, type ColumnRole, type SheetColumn } from '../../domain/import/types';
import { PickerSheet } from '../../modals/PickerSheet';
import { translate } from '../../translations/translate';
import { ColumnRow, ROLE_ICONS } from './ColumnRow';
import { shortenHeader } from './importText';

const INITIAL_VISIBLE_COUNT = 10;
const VISIBLE_COUNT_GROWTH = 5;

type RoleByColumnIndex = Record<number, ColumnRole>;

export interface ColumnListProps {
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
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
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
            onPress={() => setVisibleCount(visibleCount * VISIBLE_COUNT_GROWTH)}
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
