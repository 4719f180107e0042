import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useNow } from '../../containers/useNow';
import { MIN_YEAR } from '../../domain/import/dates';
import { formatDate } from '../../formatters/format';
import { DateSheet } from '../../modals/CalendarSheets';
import { PickerSheet } from '../../modals/PickerSheet';
import { translate } from '../../translations/translate';

interface CalendarFieldProps {
  title: string;
  hint: string;
  placeholder: string;
  value: string | undefined;
  renderSheet: (onClose: () => void) => ReactElement;
}

function CalendarField({
  title,
  hint,
  placeholder,
  value,
  renderSheet,
}: CalendarFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <Section title={title}>
      <ListCard>
        <ListRow
          title={value ?? placeholder}
          titleColor={value ? 'textPrimary' : 'accent'}
          subtitle={hint}
          leading={<IconTile name="calendar-outline" />}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsPicking(true)}
        />
      </ListCard>
      {isPicking && renderSheet(() => setIsPicking(false))}
    </Section>
  );
}

interface QuestionProps {
  answer: number | undefined;
  onChange: (answer: number) => void;
}

/** Asks for the one day of a sheet without dates. */
export function DateQuestion({ answer, onChange }: QuestionProps): ReactElement {
  const now = useNow();
  return (
    <CalendarField
      title={translate('transfer.questions.date')}
      hint={translate('transfer.questions.dateHint')}
      placeholder={translate('transfer.questions.pickDate')}
      value={answer === undefined ? undefined : formatDate(answer)}
      renderSheet={(onClose) => (
        <DateSheet value={answer ?? now} now={now} onSelect={onChange} onClose={onClose} />
      )}
    />
  );
}

export function YearQuestion({
  example,
  answer,
  onChange,
}: QuestionProps & { example: string }): ReactElement {
  const currentYear = dayjs(useNow()).year();
  const years = Array.from({ length: currentYear - MIN_YEAR + 1 }, (_, index) =>
    String(currentYear - index),
  );
  return (
    <CalendarField
      title={translate('transfer.questions.year', { example })}
      hint={translate('transfer.questions.yearHint')}
      placeholder={translate('transfer.questions.pickYear')}
      value={answer?.toString()}
      renderSheet={(onClose) => (
        <PickerSheet
          title={translate('transfer.questions.pickYear')}
          options={years.map((year) => ({ value: year, label: year }))}
          selectedValue={answer?.toString()}
          onSelect={(year) => onChange(Number(year))}
          onClose={onClose}
        />
      )}
    />
  );
}
