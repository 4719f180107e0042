import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { Fixture } from '../../domain/championship/fixtures';
import { getNextFixture, type ChampionshipView } from '../../domain/championship/progress';
import { describePairing, describeStage, describeTable } from '../../formatters/championshipText';
import { joinDetails } from '../../formatters/format';
import { translate } from '../../translations/translate';
import { useDrawRound } from './useDrawRound';

interface NextActionProps {
  view: ChampionshipView;
  onPlayFixture: (fixture: Fixture) => void;
  onReviewQualifiers: () => void;
  /** Called when a draw starts. */
  onDraw: () => void;
  onAddSeriesMatch: () => void;
  onResumeMatch: (matchId: string) => void;
  onShowChampion: () => void;
}

interface Suggestion {
  icon: IconName;
  label: string;
  caption?: string;
  onPress: () => void;
}

function suggestAction(
  { view, ...handlers }: NextActionProps,
  startDraw: (roundNumber: number) => void,
): Suggestion | null {
  const { championship, progress, roster } = view;
  const fixture = getNextFixture(progress);
  if (fixture) {
    return {
      icon: 'play',
      label: translate(
        `championships.fixture.${fixture.status === 'active' ? 'resumeNext' : 'playNext'}`,
      ),
      caption: joinDetails(
        describeStage(fixture.stage),
        describeTable(fixture),
        describePairing(roster, fixture),
      ),
      onPress: () => handlers.onPlayFixture(fixture),
    };
  }
  const roundNumber = progress.draw?.dueRoundNumber;
  if (roundNumber) {
    return {
      icon: 'shuffle-variant',
      label: translate('championships.draw.action', { number: roundNumber }),
      caption:
        roundNumber > 1
          ? translate('championships.draw.caption', { number: roundNumber - 1 })
          : undefined,
      onPress() {
        handlers.onDraw();
        startDraw(roundNumber);
      },
    };
  }
  if (progress.qualifierStatus === 'due') {
    return {
      icon: 'tournament',
      label: translate('championships.qualifiers.review'),
      caption: translate('championships.qualifiers.due'),
      onPress: handlers.onReviewQualifiers,
    };
  }
  if (progress.podium.length > 0) {
    return {
      icon: 'trophy-outline',
      label: translate('championships.champion.show'),
      onPress: handlers.onShowChampion,
    };
  }
  if (!progress.series) return null;
  const [activeMatch] = progress.series.activeMatches;
  if (activeMatch && championship.decisions.isSeriesEnded) {
    return {
      icon: 'play',
      label: translate('championships.fixture.resumeNext'),
      onPress: () => handlers.onResumeMatch(activeMatch.id),
    };
  }
  return {
    icon: 'plus',
    label: translate('championships.series.newMatch'),
    onPress: handlers.onAddSeriesMatch,
  };
}

/** The suggested next step, styled for the header in a short window and otherwise for the footer. */
export function NextAction(props: NextActionProps): ReactElement | null {
  const isShort = useIsShortWindow();
  const { isDrawing, startDraw } = useDrawRound(props.view.championship.id);
  const suggestion = suggestAction(props, startDraw);
  if (!suggestion) return null;
  const { icon, label, caption, onPress } = suggestion;
  return (
    <>
      {!!caption && !isShort && (
        <AppText
          variant="small"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {caption}
        </AppText>
      )}
      <Button
        variant={isShort ? 'header' : 'action'}
        icon={icon}
        label={label}
        isBusy={isDrawing}
        onPress={onPress}
      />
    </>
  );
}
