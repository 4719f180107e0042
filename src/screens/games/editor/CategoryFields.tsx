import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useServices } from '../../../containers/ServicesContext';
import { createRowForm } from '../../../domain/games/sheetForm';
import { MAX_CATEGORY_ROW_COUNT } from '../../../domain/records/scoreSheet';
import { translate } from '../../../translations/translate';
import { CategoryRowFields } from './CategoryRowFields';
import { FieldRow, SettingField, SwitchField, type FormSectionProps } from './formFields';

export function CategoryFields({ control, form }: FormSectionProps): ReactElement {
  const { createId } = useServices();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'sheet.rows' });

  function addRow(): void {
    // Statistics group cells by key, so a new row must not reuse the key of a removed one.
    const row = createRowForm({ key: createId(), text: '' });
    append(row, { focusName: `sheet.rows.${fields.length}.text` });
  }

  return (
    <>
      <ListCard>
        {fields.map(({ id, key }, index) => (
          <CategoryRowFields
            key={id}
            control={control}
            form={form}
            rowKey={key}
            index={index}
            onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < MAX_CATEGORY_ROW_COUNT && (
          <ListRow
            key="add"
            title={translate('games.editor.row.add')}
            titleColor="accent"
            leading={<Icon name="plus" color="accent" />}
            onPress={addRow}
          />
        )}
      </ListCard>
      <ListCard>
        <SwitchField control={control} name="sheet.hasBonus" label="hasBonus" />
        {form.sheet.hasBonus && (
          <FieldRow>
            <SettingField control={control} name="sheet.bonus.rowCount" label="rowCount" />
            <SettingField control={control} name="sheet.bonus.threshold" label="threshold" />
            <SettingField control={control} name="sheet.bonus.points" label="points" />
          </FieldRow>
        )}
      </ListCard>
    </>
  );
}
