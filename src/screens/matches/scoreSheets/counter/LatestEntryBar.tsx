import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../../../components/AppText';
import { Card, ColorDot, Fill, Row } from '../../../../components/layout';
import { Touchable } from '../../../../components/Touchable';
import type { Round } from '../../../../domain/records/round';
import { formatSignedNumber } from '../../../../formatters/format';
import { translate } from '../../../../translations/translate';
import type { MatchView } from '../../MatchLoader';

const TEXT_PROPS = { size: 14, numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const Content = styled(Row)`
  min-height: ${({ theme }) => theme.minTargetSize}px;
  padding: 0 14px;
`;

interface LatestEntryBarProps {
  view: MatchView;
  /** Oldest first, without the starting scores. */
  entries: readonly Round[];
  onPress: () => void;
}

/** Shows the newest entry of a counter, and opens the log. */
export function LatestEntryBar({ view, entries, onPress }: LatestEntryBarProps): ReactElement {
  const scores = entries.at(-1)?.scores ?? {};
  const participant = view.match.participants.find(({ key }) => scores[key]);
  const profile = participant && view.profiles[participant.seat];
  if (!profile)
    return (
      <Card>
        <Content>
          <AppText {...TEXT_PROPS} color="textSecondary">
            {translate('matches.counter.emptyLog')}
          </AppText>
        </Content>
      </Card>
    );

  const count = entries.length;
  const label = translate('matches.counter.showLog', { count });
  return (
    <Touchable aria-label={label} onPress={() => onPress()}>
      <Card>
        <Content>
          <ColorDot $color={profile.color} />
          <Fill>
            <Row $gap={4}>
              <AppText {...TEXT_PROPS} weight="semibold" ellipsizeMode="middle">
                {profile.name}
              </AppText>
              <AppText {...TEXT_PROPS} weight="semibold" isNumeric>
                {formatSignedNumber(scores[participant.key]?.points ?? 0)}
              </AppText>
            </Row>
          </Fill>
          <AppText {...TEXT_PROPS} weight="semibold" color="accent" isNumeric>
            {label}
          </AppText>
        </Content>
      </Card>
    </Touchable>
  );
}
