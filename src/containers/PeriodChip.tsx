import { useState, type ReactElement } from 'react';
import { PERIOD_PRESETS, type Period } from '../domain/periods';
import { formatTimeRange } from '../formatters/format';
import { DateRangeSheet } from '../modals/CalendarSheets';
import { translate } from '../translations/translate';
import { FilterChip } from './FilterChip';

interface PeriodChipProps {
  value: Period;
  now: number;
  onChange: (period: Period) => void;
}

/** A filter chip for a preset period, or for days picked on a calendar. */
export function PeriodChip({ value, now, onChange }: PeriodChipProps): ReactElement {
  const [isPickingDays, setIsPickingDays] = useState(false);
  const isPreset = typeof value === 'string';
  const options = [
    ...PERIOD_PRESETS.map((preset) => ({
      value: preset,
      label: translate(`stats.periods.${preset}`),
    })),
    { value: 'custom', label: translate('stats.filters.customPeriod') } as const,
  ];
  return (
    <>
      <FilterChip
        title={translate('stats.filters.period')}
        options={options}
        value={isPreset ? value : 'custom'}
        label={isPreset ? undefined : formatTimeRange(value)}
        onChange={(option) => (option === 'custom' ? setIsPickingDays(true) : onChange(option))}
      />
      {isPickingDays && (
        <DateRangeSheet
          value={isPreset ? null : value}
          now={now}
          onSelect={onChange}
          onClose={() => setIsPickingDays(false)}
        />
      )}
    </>
  );
}
