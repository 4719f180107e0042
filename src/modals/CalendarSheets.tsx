import { useState, type ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { createDayRange, type TimeRange } from '../domain/periods';
import { formatTimeRange } from '../formatters/format';
import { translate } from '../translations/translate';
import { Calendar } from './Calendar';
import { Sheet } from './Sheet';

interface DateSheetProps {
  value: number;
  /** No later day can be picked. */
  now: number;
  /** Receives a time on the picked day. */
  onSelect: (day: number) => void;
  onClose: () => void;
}

export function DateSheet({ value, now, onSelect, onClose }: DateSheetProps): ReactElement {
  return (
    <Sheet title={translate('common.calendar.pickDate')} onClose={onClose}>
      <Calendar
        selection={createDayRange(value, value)}
        now={now}
        onPickDay={(day) => {
          onClose();
          onSelect(day);
        }}
      />
    </Sheet>
  );
}

interface DateRangeSheetProps {
  value: TimeRange | null;
  now: number;
  onSelect: (range: TimeRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({
  value,
  now,
  onSelect,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const [range, setRange] = useState(value);
  const [firstDay, setFirstDay] = useState<number | null>(null);

  /** The first tap starts a range, and the second ends it in either direction. */
  function pickDay(day: number): void {
    const otherDay = firstDay ?? day;
    setRange(createDayRange(Math.min(day, otherDay), Math.max(day, otherDay)));
    setFirstDay(firstDay === null ? day : null);
  }

  function applyRange(): void {
    onClose();
    if (range) onSelect(range);
  }

  return (
    <Sheet
      title={translate('common.calendar.pickRange')}
      onClose={onClose}
      footer={<Button label={translate('common.apply')} isDisabled={!range} onPress={applyRange} />}
    >
      <AppText color="textSecondary">
        {range ? formatTimeRange(range) : translate('common.calendar.rangeHint')}
      </AppText>
      <Calendar selection={range} now={now} onPickDay={pickDay} />
    </Sheet>
  );
}
