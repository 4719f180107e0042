import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../components/Icon';
import type { FixtureRound } from '../../domain/championship/fixtures';
import {
  getChampionIds,
  getCurrentRound,
  type ChampionshipView,
} from '../../domain/championship/progress';
import {
  describeChampionTitle,
  describeFormat,
  describePlayedCount,
  describeStage,
  listEntrantNames,
} from '../../formatters/championshipText';
import { joinDetails } from '../../formatters/format';
import { listStandingsSections } from '../../formatters/standingsSections';
import { getTranslatedProfiles } from '../../formatters/profileText';
import { translate } from '../../translations/translate';
import { BoardFrame } from './BoardFrame';
import { BoardPanel, BoardText, useBoardScale } from './boardParts';
import { ScoresPanel } from './ScoresPanel';
import { StandingsBoard } from './StandingsBoard';
import { TablesPanel } from './TablesPanel';

interface AnnouncementProps {
  icon: IconName;
  caption: string;
  names?: string;
}

function Announcement({ icon, caption, names }: AnnouncementProps): ReactElement {
  const scale = useBoardScale();
  const color = names ? 'trophy' : 'onColorSecondary';
  return (
    <BoardPanel
      style={{ flex: 5, alignItems: 'center', justifyContent: 'center', padding: 24 * scale }}
    >
      <Icon name={icon} size={130 * scale} color={color} />
      <BoardText size={30} color={color} align="center" numberOfLines={2}>
        {caption}
      </BoardText>
      {!!names && (
        <BoardText
          role="heading"
          size={names.length > 14 ? 40 : 68}
          weight="bold"
          align="center"
          numberOfLines={3}
        >
          {names}
        </BoardText>
      )}
    </BoardPanel>
  );
}

/** The champion, or else what is being played now. */
function MainPanel({
  view,
  round,
}: {
  view: ChampionshipView;
  round: FixtureRound | undefined;
}): ReactElement {
  const { championship, progress, roster } = view;
  const championIds = getChampionIds(progress);
  if (championIds.length > 0) {
    const caption = describeChampionTitle(championship, championIds.length);
    return (
      <Announcement icon="trophy" caption={caption} names={listEntrantNames(roster, championIds)} />
    );
  }
  if (round) return <TablesPanel view={view} round={round} />;
  const match = progress.series?.activeMatches[0] ?? progress.series?.matches[0];
  if (match)
    return (
      <ScoresPanel
        match={match}
        profiles={getTranslatedProfiles(roster, match)}
        widthFraction={0.55}
      />
    );
  const caption = translate(
    progress.series ? 'championships.series.emptyTitle' : 'championships.board.waiting',
  );
  return <Announcement icon="timer-sand" caption={caption} />;
}

export function ChampionshipBoard({ view }: { view: ChampionshipView }): ReactElement {
  const { championship, progress, roster, game } = view;
  const round = getCurrentRound(progress);
  const sections = listStandingsSections(view);
  const finishedCount = round?.fixtures.filter(({ status }) => status === 'finished').length ?? 0;
  const subtitle = joinDetails(
    describeFormat(championship.format),
    round && !progress.draw ? describeStage(round.stage) : describePlayedCount(progress),
    // Catch-up fixtures share their tables.
    round &&
      round.stage.kind !== 'catch_up' &&
      translate('championships.board.tablesFinished', {
        finishedCount,
        count: round.fixtures.length,
      }),
  );
  return (
    <BoardFrame game={game} title={championship.name} subtitle={subtitle}>
      <MainPanel view={view} round={round} />
      {sections.length > 0 && <StandingsBoard sections={sections} roster={roster} />}
    </BoardFrame>
  );
}
