import dayjs, { type Dayjs } from 'dayjs';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Fill } from '../components/layout';
import { useLocale } from '../components/LocaleContext';
import { Touchable } from '../components/Touchable';
import type { TimeRange } from '../domain/periods';
import { formatDate, formatMonth, formatWeekdayInitials } from '../formatters/format';
import { translate } from '../translations/translate';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
// Every month takes six rows, so that the sheet keeps its height.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
// Timestamps are not negative, and this day starts after the epoch in every time zone.
const MIN_DAY = '1970-01-02';

const STEPS = [
  { name: 'previousYear', icon: 'chevron-double-left', monthCount: -12 },
  { name: 'previousMonth', icon: 'chevron-left', monthCount: -1 },
  { name: 'nextMonth', icon: 'chevron-right', monthCount: 1 },
  { name: 'nextYear', icon: 'chevron-double-right', monthCount: 12 },
] as const satisfies readonly { name: string; icon: IconName; monthCount: number }[];

// Reaches into the sheet's padding, so that a day is 44 points wide on a 320-point screen.
const Frame = styled.View`
  margin: 0 -12px;
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.minTargetSize}px;
`;

const Target = styled(Touchable)`
  min-width: ${({ theme }) => theme.minTargetSize}px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
`;

const Day = styled(Target)<{ $isSelected: boolean; $isEdge: boolean }>`
  flex: 1;
  border-radius: ${({ theme, $isEdge }) => ($isEdge ? theme.radii.tile : 0)}px;
  background-color: ${({ theme, $isSelected, $isEdge }) =>
    $isSelected ? theme.colors[$isEdge ? 'primary' : 'accentTint'] : 'transparent'};
`;

interface CalendarProps {
  selection: TimeRange | null;
  /** No later day can be picked. */
  now: number;
  /** Receives the start of the day. */
  onPickDay: (day: number) => void;
}

function CalendarDay({
  day,
  selection,
  now,
  onPickDay,
}: CalendarProps & { day: Dayjs }): ReactElement {
  const time = day.valueOf();
  const isSelected = !!selection && time >= selection.start && time < selection.end;
  const isEdge = isSelected && (time === selection.start || day.isSame(selection.end - 1, 'day'));
  const isToday = day.isSame(now, 'day');
  const unselectedColor = isToday ? 'accent' : 'textPrimary';
  return (
    <Day
      $isSelected={isSelected}
      $isEdge={isEdge}
      aria-label={String(day.date())}
      accessibilityHint={formatDate(time)}
      aria-selected={isSelected}
      disabled={time > now || day.isBefore(MIN_DAY)}
      onPress={() => onPickDay(time)}
    >
      <AppText
        weight={isEdge || isToday ? 'bold' : 'regular'}
        color={isEdge ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.4}
      >
        {day.date()}
      </AppText>
    </Day>
  );
}

/** One month at a time, starting with that of `selection`. */
export function Calendar(props: CalendarProps): ReactElement {
  const { selection, now } = props;
  const { firstWeekday } = useLocale().region;
  const [month, setMonth] = useState(() => dayjs(selection?.start ?? now).startOf('month'));
  const firstDay = month.subtract((month.day() - firstWeekday + 7) % 7, 'day');

  const stepButtons = STEPS.map(({ name, icon, monthCount }) => {
    const target = month.add(monthCount, 'month');
    return (
      <Target
        key={name}
        aria-label={translate(`calendar.${name}`)}
        disabled={target.isAfter(now) || target.isBefore(MIN_DAY, 'month')}
        onPress={() => setMonth(target)}
      >
        <Icon name={icon} size={26} color="accent" />
      </Target>
    );
  });

  return (
    <Frame>
      <Line>
        {stepButtons.slice(0, 2)}
        <Fill>
          <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.2}>
            {formatMonth(month.valueOf())}
          </AppText>
        </Fill>
        {stepButtons.slice(2)}
      </Line>
      <Line aria-hidden>
        {WEEKDAY_INDEXES.map((index) => (
          <Fill key={index}>
            <AppText
              variant="small"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.4}
            >
              {formatWeekdayInitials(firstDay.add(index, 'day').valueOf())}
            </AppText>
          </Fill>
        ))}
      </Line>
      {WEEK_INDEXES.map((weekIndex) => (
        <Line key={weekIndex}>
          {WEEKDAY_INDEXES.map((index) => {
            const day = firstDay.add(7 * weekIndex + index, 'day').startOf('day');
            return day.isSame(month, 'month') ? (
              <CalendarDay key={index} day={day} {...props} />
            ) : (
              <Fill key={index} />
            );
          })}
        </Line>
      ))}
    </Frame>
  );
}
