import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { WrappingRow } from '../../../components/layout';
import { evaluateEntry } from '../../../domain/match/keypadEntry';
import type { Profile } from '../../../domain/roster/profiles';
import { formatNumber } from '../../../formatters/format';
import { translate } from '../../../translations/translate';
import type { EntriesEditor } from './useEntries';

// The height is kept without a chip too, so that the rows do not move while typing.
const Container = styled(WrappingRow)`
  min-height: ${({ theme }) => theme.minTargetSize}px;
`;

interface SumShortcutsProps {
  rows: readonly { key: string; profile: Profile }[];
  editor: EntriesEditor;
  /** The usual sum of a round. Without it there are no shortcuts. */
  expectedSum: number | undefined;
  moonPoints: number | undefined;
}

/** Offers the selected participant the rest of a known sum, and "Shot the moon". */
export function SumShortcuts({
  rows,
  editor: { selectedKey, getEntry, changeEntries },
  expectedSum,
  moonPoints,
}: SumShortcutsProps): ReactElement | null {
  if (expectedSum === undefined) return null;
  const keys = rows.map(({ key }) => key);
  const otherTexts = keys.filter((key) => key !== selectedKey).map((key) => getEntry(key).text);
  const rest = otherTexts.reduce((sum, text) => sum - evaluateEntry(text), expectedSum);
  const isRestOffered =
    rest !== 0 &&
    (rest > 0 || expectedSum <= 0) &&
    otherTexts.some((text) => text !== '') &&
    rest !== evaluateEntry(getEntry(selectedKey).text);
  const name = rows.find(({ key }) => key === selectedKey)?.profile.name ?? '';

  return (
    <Container>
      {!!moonPoints && (
        <Chip
          label={translate('matches.entry.moon')}
          accessibilityLabel={translate('matches.entry.moonLabel', { name })}
          leading={<Icon name="weather-night" size={18} />}
          onPress={() =>
            changeEntries(keys, (key) => ({ text: String(key === selectedKey ? 0 : moonPoints) }))
          }
        />
      )}
      {isRestOffered && (
        <Chip
          isHighlighted
          label={translate('matches.entry.rest', { points: formatNumber(rest) })}
          onPress={() => changeEntries([selectedKey], () => ({ text: String(rest) }))}
        />
      )}
    </Container>
  );
}
