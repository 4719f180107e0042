import dayjs from 'dayjs';
import { useState, type ComponentProps, type ReactElement } from 'react';
import DateTimePicker, { type DateType } from 'react-native-ui-datepicker';
import { useTheme } from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { createDayRange, type TimeRange } from '../domain/periods';
import { formatTimeRange } from '../formatters/format';
import { translate } from '../translations/translate';
import { Sheet } from './Sheet';

type CalendarProps = ComponentProps<typeof DateTimePicker>;

// Reaches into the sheet's padding, so that a day is 44 points wide on a 320-point screen.
const CALENDAR_STYLE = { marginHorizontal: -12 };

// Timestamps are not negative, and this day starts after the epoch in every time zone.
const MIN_DATE = '1970-01-02';

const ICONS = {
  IconPrev: <Icon name="chevron-left" size={26} color="accent" />,
  IconNext: <Icon name="chevron-right" size={26} color="accent" />,
};

function Calendar(props: CalendarProps): ReactElement {
  const { colors, fonts, radii, minTargetSize } = useTheme();
  const label = { color: colors.textPrimary, fontFamily: fonts.regular, fontSize: 15 };
  const heading = { ...label, fontFamily: fonts.bold, fontSize: 17 };
  const target = {
    minWidth: minTargetSize,
    minHeight: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  const selected = { backgroundColor: colors.primary, borderRadius: radii.tile };
  const selectedLabel = { color: colors.onPrimary, fontFamily: fonts.bold };
  const styles: CalendarProps['styles'] = {
    button_prev: target,
    button_next: target,
    month_selector: target,
    year_selector: target,
    month_selector_label: heading,
    year_selector_label: heading,
    weekday_label: { ...label, color: colors.textSecondary, fontSize: 13 },
    day_label: label,
    month_label: label,
    year_label: label,
    today_label: { color: colors.accent, fontFamily: fonts.bold },
    disabled: { opacity: 0.35 },
    selected,
    selected_label: selectedLabel,
    selected_month: selected,
    selected_month_label: selectedLabel,
    selected_year: selected,
    selected_year_label: selectedLabel,
    range_fill: { backgroundColor: colors.accentTint },
    range_middle: { backgroundColor: 'transparent' },
    range_middle_label: label,
  };
  return (
    <DateTimePicker
      style={CALENDAR_STYLE}
      firstDayOfWeek={1}
      minDate={MIN_DATE}
      containerHeight={310}
      components={ICONS}
      styles={styles}
      {...props}
    />
  );
}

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
        mode="single"
        date={value}
        maxDate={now}
        onChange={({ date }) => {
          onClose();
          onSelect(dayjs(date).valueOf());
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
  const [days, setDays] = useState<{ startDate?: DateType; endDate?: DateType }>(
    value ? { startDate: value.start, endDate: value.end - 1 } : {},
  );
  const range = days.startDate
    ? createDayRange(
        dayjs(days.startDate).valueOf(),
        dayjs(days.endDate ?? days.startDate).valueOf(),
      )
    : null;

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
      <Calendar mode="range" {...days} maxDate={now} allowRangeReset onChange={setDays} />
    </Sheet>
  );
}
