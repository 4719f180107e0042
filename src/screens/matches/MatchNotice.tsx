import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { Match } from '../../domain/records/match';
import { formatDate } from '../../formatters/format';
import { useAppDispatch } from '../../store/hooks';
import { updateMatchFields } from '../../store/matches/matchThunks';
import { translate } from '../../translations/translate';

interface MatchNoticeProps {
  match: Match;
  /** Names the match, where the notice is not on the match's own screen. */
  gameName?: string;
}

/** Says what a merge did to the match. Dismissing it syncs to the other devices. */
export function MatchNotice({ match, gameName }: MatchNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!match.notice) return null;
  const explanation = translate(`matches.notices.${match.notice}`);
  const date = formatDate(match.startedAt);
  return (
    <Notice
      isBanner={gameName === undefined}
      tone="warning"
      icon="sync"
      message={
        gameName === undefined
          ? explanation
          : translate('matches.notices.named', { game: gameName, date, explanation })
      }
      action={{
        label: translate('common.dismiss'),
        onPress: () => dispatch(updateMatchFields(match.id, { notice: undefined })),
      }}
    />
  );
}
