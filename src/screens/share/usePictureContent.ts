import { useMemo } from 'react';
import type { StackParams } from '../../navigation/routes';
import { selectMatchesByChampionshipId } from '../../store/championships/championshipSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectMatch } from '../../store/records/matchSelectors';
import { type StatisticsSource } from '../../store/stats/statsSelectors';
import { createChampionshipView } from '../championships/championshipView';
import { createChampionshipPicture } from './championshipPicture';
import { createMatchPicture } from './matchPicture';
import type { PictureContent } from './pictureContent';
import { createRankingsPicture } from './rankingsPicture';
import { createYearPicture } from './yearPicture';

/** `null` if the subject has been deleted, or while `source` is loading. */
export function usePictureContent(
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
        const view = createChampionshipView(championship, linkedMatches ?? [], roster, gamesById);
        return createChampionshipPicture(view);
      }
      case 'rankings':
        return createRankingsPicture(source, subject);
      case 'year':
        return createYearPicture(source, subject.year);
    }
  }, [subject, source, match, linkedMatches]);
}
