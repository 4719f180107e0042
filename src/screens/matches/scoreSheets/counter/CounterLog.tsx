import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { AvatarStack } from '../../../../components/Avatar';
import { Card, Fill, Row } from '../../../../components/layout';
import { Touchable } from '../../../../components/Touchable';
import { VirtualList } from '../../../../components/VirtualList';
import { listLogEntries, type LogEntry } from '../../../../domain/scoreSheets/counter';
import { formatNumber, formatSignedNumber, joinDetails } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';
import { fitNames } from '../../scoring/fitNames';

const ROW_HEIGHT = 52;
const MAX_VISIBLE_ROW_COUNT = 8.5;
/** The width of a row's content other than the name. */
const ROW_DETAIL_WIDTH = 210;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const Frame = styled(Card)<{ $rowCount: number }>`
  flex-shrink: 1;
  height: ${({ $rowCount }) => $rowCount * ROW_HEIGHT + 2}px;
`;

const EntryContent = styled(Row)`
  height: ${ROW_HEIGHT}px;
  padding: 0 12px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
`;

const Total = styled(AppText)`
  min-width: 52px;
`;

interface CounterLogProps {
  view: MatchView;
  onPressEntry: ((roundId: string, seat: number) => void) | undefined;
}

/** Every score of a counter, newest first, each with the total that it led to. */
export function CounterLog({
  view: { match, profiles },
  onPressEntry,
}: CounterLogProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const entries = listLogEntries(match);
  const names = fitNames(profiles, width - ROW_DETAIL_WIDTH, 15 * Math.min(fontScale, 1.3));

  function renderEntry({ round, seat, points, total }: LogEntry): ReactElement {
    const kindTitle = round.kind && translate(`matches.live.kindTitles.${round.kind}`);
    const label = translate('matches.counter.entryLabel', {
      name: joinDetails(kindTitle, profiles[seat]?.name),
      points: formatSignedNumber(points),
      total: formatNumber(total),
    });
    const content = (
      <EntryContent accessible={!onPressEntry} aria-label={onPressEntry ? undefined : label}>
        <AvatarStack members={profiles[seat]?.members ?? []} size={26} maxCount={2} />
        <Fill>
          <AppText {...TEXT_PROPS} variant="label">
            {names[seat]}
          </AppText>
          {!!kindTitle && (
            <AppText {...TEXT_PROPS} variant="caption" color="textSecondary">
              {kindTitle}
            </AppText>
          )}
        </Fill>
        <AppText
          {...TEXT_PROPS}
          variant="heading"
          color={points < 0 ? 'errorText' : undefined}
          isNumeric
        >
          {formatSignedNumber(points)}
        </AppText>
        <Total {...TEXT_PROPS} color="textSecondary" align="right" isNumeric>
          {`→ ${formatNumber(total)}`}
        </Total>
      </EntryContent>
    );
    if (!onPressEntry) return content;
    return (
      <Touchable
        aria-label={translate('matches.counter.editEntry', { entry: label })}
        onPress={() => onPressEntry(round.id, seat)}
      >
        {content}
      </Touchable>
    );
  }

  return (
    <Frame $rowCount={Math.min(MAX_VISIBLE_ROW_COUNT, entries.length)}>
      <VirtualList
        data={entries}
        keyExtractor={({ round, seat }) => `${round.id}-${seat}`}
        nestedScrollEnabled
        renderItem={({ item }) => renderEntry(item)}
      />
    </Frame>
  );
}
