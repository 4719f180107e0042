import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import type { Fixture } from '../../domain/championship/fixtures';
import { getNextFixture, type ChampionshipView } from '../../domain/championship/progress';
import { describePairing, describeStage } from '../../formatters/championshipText';
import { joinDetails } from '../../formatters/format';
import { translate, type TranslationKey } from '../../translations/translate';

interface NextActionProps {
  view: ChampionshipView;
  onPlayFixture: (fixture: Fixture) => void;
  onReviewQualifiers: () => void;
  onAddSeriesMatch: () => void;
  onResumeMatch: (matchId: string) => void;
  onShowChampion: () => void;
}

interface Suggestion {
  icon: IconName;
  labelKey: TranslationKey;
  caption?: string;
  onPress: () => void;
}

function suggestAction({ view, ...handlers }: NextActionProps): Suggestion | null {
  const { championship, progress, roster } = view;
  const fixture = getNextFixture(progress);
  if (fixture) {
    return {
      icon: 'play',
      labelKey: `championships.fixture.${fixture.status === 'active' ? 'resumeNext' : 'playNext'}`,
      caption: joinDetails(describeStage(fixture.stage), describePairing(roster, fixture)),
      onPress: () => handlers.onPlayFixture(fixture),
    };
  }
  if (progress.qualifierStatus === 'due') {
    return {
      icon: 'tournament',
      labelKey: 'championships.qualifiers.review',
      caption: translate('championships.qualifiers.due'),
      onPress: handlers.onReviewQualifiers,
    };
  }
  if (progress.podium.length > 0) {
    const onPress = handlers.onShowChampion;
    return { icon: 'trophy-outline', labelKey: 'championships.champion.show', onPress };
  }
  if (!progress.series) return null;
  const [activeMatch] = progress.series.activeMatches;
  if (activeMatch && championship.decisions.isSeriesEnded) {
    const onPress = (): void => handlers.onResumeMatch(activeMatch.id);
    return { icon: 'play', labelKey: 'championships.fixture.resumeNext', onPress };
  }
  const onPress = handlers.onAddSeriesMatch;
  return { icon: 'plus', labelKey: 'championships.series.newMatch', onPress };
}

/** The suggested next step, styled for the header in a short window and otherwise for the footer. */
export function NextAction(props: NextActionProps): ReactElement | null {
  const isShort = useIsShortWindow();
  const suggestion = suggestAction(props);
  if (!suggestion) return null;
  const { icon, labelKey, caption, onPress } = suggestion;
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
        label={translate(labelKey)}
        onPress={onPress}
      />
    </>
  );
}
