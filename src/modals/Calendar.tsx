import dayjs, { type Dayjs } from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Fill } from '../components/layout';
import { useLocale } from '../components/LocaleContext';
import { Touchable } from '../components/Touchable';
import type { TimeRange } from '../domain/periods';
import { formatDate, formatMonth, formatWeekdayInitials } from '../formatters/format';
import type { ColorName } from '../theme/themes';
import { translate } from '../translations/translate';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
// Every month takes six rows, so that the sheet keeps its height.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];
// Timestamps are not negative, and this day starts after the epoch in every time zone.
const MIN_DAY = '1970-01-02';
const MIN_WIDTH_FOR_PADDING = 360;

const MONTH_STEPS = [
  { name: 'previousYear', icon: 'chevron-double-left', monthCount: -12 },
  { name: 'previousMonth', icon: 'chevron-left', monthCount: -1 },
  { name: 'nextMonth', icon: 'chevron-right', monthCount: 1 },
  { name: 'nextYear', icon: 'chevron-double-right', monthCount: 12 },
] as const satisfies readonly { name: string; icon: IconName; monthCount: number }[];

// In a narrow window it overlaps the sheet's padding, so that a day stays 44 points wide.
const Container = styled.View<{ $isNarrow: boolean }>`
  margin: 0 ${({ $isNarrow }) => ($isNarrow ? -12 : 0)}px;
`;

const GridRow = styled.View`
  flex-direction: row;
  align-items: center;
  min-height: ${({ theme }) => theme.minTargetSize}px;
`;

const TouchTarget = styled(Touchable)`
  min-width: ${({ theme }) => theme.minTargetSize}px;
  min-height: ${({ theme }) => theme.minTargetSize}px;
  align-items: center;
  justify-content: center;
`;

const DayButton = styled(TouchTarget)<{ $fill: ColorName | undefined; $isEndpoint: boolean }>`
  flex: 1;
  border-radius: ${({ theme, $isEndpoint }) => ($isEndpoint ? theme.radii.tile : 0)}px;
  background-color: ${({ theme, $fill }) => ($fill ? theme.colors[$fill] : 'transparent')};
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
  const isEndpoint =
    isSelected && (time === selection.start || day.isSame(selection.end - 1, 'day'));
  const isToday = day.isSame(now, 'day');
  const selectedFill = isEndpoint ? 'primary' : 'accentTint';
  const unselectedColor = isToday ? 'accent' : 'textPrimary';
  return (
    <DayButton
      $fill={isSelected ? selectedFill : undefined}
      $isEndpoint={isEndpoint}
      aria-label={String(day.date())}
      accessibilityHint={formatDate(time)}
      aria-selected={isSelected}
      disabled={time > now || day.isBefore(MIN_DAY)}
      onPress={() => onPickDay(time)}
    >
      <AppText
        weight={isEndpoint || isToday ? 'bold' : 'regular'}
        color={isEndpoint ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={1.4}
      >
        {day.date()}
      </AppText>
    </DayButton>
  );
}

/** One month at a time, starting with that of `selection`. */
export function Calendar(props: CalendarProps): ReactElement {
  const { selection, now } = props;
  const { width } = useWindowDimensions();
  const { firstWeekday } = useLocale().region;
  const [month, setMonth] = useState(() => dayjs(selection?.start ?? now).startOf('month'));
  const firstDay = month.subtract((month.day() - firstWeekday + 7) % 7, 'day');

  const stepButtons = MONTH_STEPS.map(({ name, icon, monthCount }) => {
    const targetMonth = month.add(monthCount, 'month');
    return (
      <TouchTarget
        key={name}
        aria-label={translate(`calendar.${name}`)}
        disabled={targetMonth.isAfter(now) || targetMonth.isBefore(MIN_DAY, 'month')}
        onPress={() => setMonth(targetMonth)}
      >
        <Icon name={icon} size={26} color="accent" />
      </TouchTarget>
    );
  });

  return (
    <Container $isNarrow={width < MIN_WIDTH_FOR_PADDING}>
      <GridRow>
        {stepButtons.slice(0, 2)}
        <Fill>
          <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.2}>
            {formatMonth(month.valueOf())}
          </AppText>
        </Fill>
        {stepButtons.slice(2)}
      </GridRow>
      <GridRow aria-hidden>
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
      </GridRow>
      {WEEK_INDEXES.map((weekIndex) => (
        <GridRow key={weekIndex}>
          {WEEKDAY_INDEXES.map((index) => {
            const day = firstDay.add(7 * weekIndex + index, 'day').startOf('day');
            return day.isSame(month, 'month') ? (
              <CalendarDay key={index} day={day} {...props} />
            ) : (
              <Fill key={index} />
            );
          })}
        </GridRow>
      ))}
    </Container>
  );
}
