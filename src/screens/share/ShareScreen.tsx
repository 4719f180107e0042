import dayjs from 'dayjs';
import { useMemo, type ReactElement } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { HeaderIconButton } from '../../components/IconButton';
import { AppScreen } from '../../containers/AppScreen';
import { computeProgress } from '../../domain/championship/progress';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { selectMatchesByChampionshipId } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectMatch } from '../../store/records/matchSelectors';
import { selectStatisticsSource, type StatisticsSource } from '../../store/stats/statsSelectors';
import { translate } from '../../translations/translate';
import { createChampionshipPicture } from './championshipPicture';
import type { PictureContent } from './pictureContent';
import { createMatchPicture, createRankingsPicture, createYearPicture } from './pictureContents';
import { SharePreview } from './SharePreview';

/** `null` if the subject has been deleted, or while `source` is loading. */
function usePictureContent(
  subject: StackParams['Share'],
  source: StatisticsSource | null,
): PictureContent | null {
  const match = useAppSelector((state) =>
    subject.kind === 'match' ? selectMatch(state, subject.matchId) : undefined,
  );
  const linkedMatches = useAppSelector((state) =>
    subject.kind === 'championship'
      ? selectMatchesByChampionshipId(state).get(subject.championshipId)
      : undefined,
  );
  return useMemo(() => {
    if (!source) return null;
    switch (subject.kind) {
      case 'match':
        return match && !match.deleted ? createMatchPicture(source, match) : null;
      case 'championship': {
        const championship = source.championships.find(({ id }) => id === subject.championshipId);
        if (!championship) return null;
        const { roster, gamesById } = source;
        const progress = computeProgress(championship, linkedMatches ?? [], roster);
        const game = gamesById.get(championship.gameId);
        const gameName = game?.name ?? translate('matches.unknownGame');
        return createChampionshipPicture({ championship, progress, roster, gameName }, game);
      }
      case 'rankings':
        return createRankingsPicture(source, subject);
      case 'year':
        return createYearPicture(source, subject.year);
    }
  }, [subject, source, match, linkedMatches]);
}

interface YearButtonsProps {
  year: number;
  source: StatisticsSource;
  onChange: (year: number) => void;
}

/** Steps through the years that have a match. */
function YearButtons({ year, source: { matches }, onChange }: YearButtonsProps): ReactElement {
  const [start, end] = [new Date(year, 0).getTime(), new Date(year + 1, 0).getTime()];
  const earlierMatch = matches.find(({ startedAt }) => startedAt < start);
  const laterMatch = matches.filter(({ startedAt }) => startedAt >= end).at(-1);
  return (
    <>
      <HeaderIconButton
        icon="chevron-left"
        accessibilityLabel={translate('share.year.previous')}
        isDisabled={!earlierMatch}
        onPress={() => onChange(dayjs(earlierMatch?.startedAt).year())}
      />
      <HeaderIconButton
        icon="chevron-right"
        accessibilityLabel={translate('share.year.next')}
        isDisabled={!laterMatch}
        onPress={() => onChange(dayjs(laterMatch?.startedAt).year())}
      />
    </>
  );
}

export function ShareScreen({
  route: { params },
  navigation,
}: StackScreenProps<'Share'>): ReactElement {
  const source = useAppSelector(selectStatisticsSource);
  const content = usePictureContent(params, source);
  const title = translate(`share.titles.${params.kind}`);
  if (source && content) {
    const actions = params.kind === 'year' && (
      <YearButtons
        year={params.year}
        source={source}
        onChange={(year) => navigation.setParams({ kind: 'year', year })}
      />
    );
    return <SharePreview title={title} content={content} actions={actions} />;
  }
  return (
    <AppScreen title={title}>
      {source ? (
        <EmptyState
          icon="image-off-outline"
          title={translate('share.missingTitle')}
          message={translate('share.missingMessage')}
        />
      ) : (
        <LoadingState />
      )}
    </AppScreen>
  );
}
