import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { Round } from '../../../../domain/records/round';
import { getCounterSettings } from '../../../../domain/scoreSheets/counter';
import { getEndLimits } from '../../../../domain/scoring';
import type { MatchView } from '../../MatchLoader';
import type { DealerMark } from '../../scoring/dealerMark';
import { fitNames } from '../../scoring/fitNames';
import { PANEL_GAP } from '../../scoring/panelLayout';
import { getStandings, getTotalLength } from '../../scoring/standings';
import { getCounterLayout } from './counterLayout';
import { CounterPanel } from './CounterPanel';
import { StepButtons } from './StepButtons';

/** The header and the footer, as an estimate until the first layout. */
const FRAME_HEIGHT = 128;
/** The width of a panel's content other than the name. */
const NAME_INSETS = { compact: 80, tall: 180 };
/** The subtract button and the keypad button. */
const EXTRA_BUTTON_COUNT = 2;

interface CounterGridProps {
  view: MatchView;
  latestEntry: Round | undefined;
  dealer: DealerMark | undefined;
  /** False once the match takes no more entries. */
  canScore: boolean;
  onPressStep: (key: string, points: number) => void;
  onPressKeypad: (seat: number) => void;
}

export function CounterGrid({
  view,
  latestEntry,
  dealer,
  canScore,
  onPressStep,
  onPressKeypad,
}: CounterGridProps): ReactElement {
  const { ruleSnapshot } = view.match;
  const { width, height, fontScale } = useWindowDimensions();
  const [area, setArea] = useState({ width, height: height - FRAME_HEIGHT });
  const { steps } = getCounterSettings(view.match);
  const smallestStep = Math.min(...steps);
  const standings = getStandings(view);
  const layout = getCounterLayout({
    ...area,
    participantCount: standings.length,
    buttonCount: steps.length + EXTRA_BUTTON_COUNT,
    totalLength: getTotalLength(standings),
  });
  const nameWidth = layout.isCompact
    ? layout.panelWidth - layout.tileWidth - NAME_INSETS.compact
    : layout.panelWidth - NAME_INSETS.tall;
  const names = fitNames(view.profiles, nameWidth, 17 * Math.min(fontScale, 1.2));

  return (
    <ScrollView
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      contentContainerStyle={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: PANEL_GAP,
        paddingTop: PANEL_GAP,
        paddingHorizontal: layout.gutter,
      }}
    >
      {standings.map((standing, seat) => {
        const { key, profile, total, hasLeft } = standing;
        const isScoring = canScore && !hasLeft;
        return (
          <CounterPanel
            key={key}
            standing={standing}
            shortName={names[seat] ?? ''}
            target={getEndLimits(ruleSnapshot).targetScore}
            mark={seat === dealer?.seat ? dealer.mark : undefined}
            latestPoints={latestEntry?.scores[key]?.points}
            layout={layout}
            tilePoints={smallestStep}
            onPressTile={isScoring ? () => onPressStep(key, smallestStep) : undefined}
          >
            {isScoring && (
              <StepButtons
                name={profile.name}
                steps={[-smallestStep, ...steps]}
                canSubtract={ruleSnapshot.allowNegative || total >= smallestStep}
                width={layout.stepWidth}
                height={layout.stepHeight}
                onPressStep={(points) => onPressStep(key, points)}
                onPressKeypad={() => onPressKeypad(seat)}
              />
            )}
          </CounterPanel>
        );
      })}
    </ScrollView>
  );
}
