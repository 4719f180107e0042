import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Fill } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { parseLabel } from '../../../domain/games/sheetForm';
import { getLabelText } from '../../../formatters/gameText';
import { PickerSheet } from '../../../modals/PickerSheet';
import { translate } from '../../../translations/translate';
import {
  ControlledField,
  FieldRow,
  SettingField,
  SignedField,
  SwitchField,
  type FormSectionProps,
} from './formFields';

const NameRow = styled.View`
  flex-direction: row;
  align-items: flex-start;
  padding: 6px 2px;
`;

const ButtonSlot = styled.View`
  padding-top: 3px;
`;

interface RowProps extends FormSectionProps {
  rowKey: string;
  index: number;
}

function RequiredRowField({ control, form, rowKey, index }: RowProps): ReactElement {
  const { field } = useController({ control, name: `sheet.rows.${index}.perItem.requiredRowKey` });
  const [isPicking, setIsPicking] = useState(false);
  const title = translate('games.editor.row.requiredRow');
  const noRowOption = { value: null, label: translate('games.editor.row.always') };
  const rowOptions = form.sheet.rows
    .map((row) => ({ value: row.key, label: getLabelText(parseLabel(row)) }))
    .filter(({ value, label }) => value !== rowKey && label !== '');
  const selectedOption = rowOptions.find(({ value }) => value === field.value) ?? noRowOption;
  return (
    <>
      <ListRow
        title={title}
        subtitle={selectedOption.label}
        trailing={<Icon name="chevron-down" />}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={title}
          options={[noRowOption, ...rowOptions]}
          selectedValue={selectedOption.value}
          onSelect={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

interface CategoryRowFieldsProps extends RowProps {
  onMoveUp?: () => void;
  onRemove?: () => void;
}

/** A row's sign and name, and its options once it is expanded. */
export function CategoryRowFields({
  onMoveUp,
  onRemove,
  ...rowProps
}: CategoryRowFieldsProps): ReactElement {
  const { control, form, rowKey, index } = rowProps;
  const path = `sheet.rows.${index}` as const;
  const { field: operation } = useController({ control, name: `${path}.operation` });
  const errors = useFormState({ control, name: path }).errors.sheet?.rows?.[index];
  const [isExpanded, setIsExpanded] = useState(false);
  // An error opens the options for good, so that they do not close while it is being corrected.
  if (!isExpanded && (errors?.values ?? errors?.perItem)) setIsExpanded(true);

  const number = index + 1;
  const isAdding = operation.value === 'add';
  const name = translate('games.editor.row.name', { number });
  return (
    <>
      <NameRow>
        <ButtonSlot>
          <IconButton
            icon={isAdding ? 'plus-circle' : 'minus-circle'}
            color={isAdding ? 'successText' : 'errorText'}
            accessibilityLabel={translate(`games.editor.row.${isAdding ? 'adds' : 'subtracts'}`, {
              number,
            })}
            onPress={() => operation.onChange(isAdding ? 'subtract' : 'add')}
          />
        </ButtonSlot>
        <Fill>
          <ControlledField
            control={control}
            name={`${path}.text`}
            translatedValue={getLabelText({ key: rowKey })}
            label={name}
            placeholder={name}
            isLabelHidden
          />
        </Fill>
        <ButtonSlot>
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'tune-variant'}
            accessibilityLabel={translate(`games.editor.row.${isExpanded ? 'hide' : 'show'}`, {
              number,
            })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </ButtonSlot>
      </NameRow>
      {isExpanded && (
        <>
          <FieldRow>
            <SignedField
              control={control}
              name={`${path}.values`}
              label="values"
              hint="values"
              placeholder={translate('games.editor.anySum')}
            />
            <SettingField
              control={control}
              name={`${path}.perItem.points`}
              label="itemPoints"
              hint="itemPoints"
            />
          </FieldRow>
          {!!form.sheet.rows[index]?.perItem.points && <RequiredRowField {...rowProps} />}
          <SwitchField control={control} name={`${path}.allowsNegative`} label="allowsNegative" />
          <SwitchField control={control} name={`${path}.isOptional`} label="isOptional" />
          <FieldRow>
            {onMoveUp && (
              <Button
                variant="secondary"
                icon="arrow-up"
                label={translate('games.editor.row.moveUp')}
                isCompact
                onPress={onMoveUp}
              />
            )}
            {onRemove && (
              <Button
                variant="danger"
                icon="trash-can-outline"
                label={translate('games.editor.row.remove')}
                isCompact
                onPress={onRemove}
              />
            )}
          </FieldRow>
        </>
      )}
    </>
  );
}
