import { getDealerPosition } from '../../../domain/match/dealer';
import { shortenNames } from '../../../domain/shortNames';
import { getSubjectValues } from '../../../formatters/profileText';
import { translate } from '../../../translations/translate';
import type { MatchView } from '../MatchLoader';
import type { PanelMark } from './PanelMarks';

/** What the header has room for at 320 dp. */
const MAX_NAME_LENGTH = 11;

export interface DealerMark {
  seat: number;
  /** For the header: "Ben deals". */
  sentence: string;
  mark: PanelMark;
}

/** On a side's panel, the mark names the member who deals. */
export function getDealerMark(
  { match, profiles }: MatchView,
  roundIndex: number,
): DealerMark | undefined {
  const position = getDealerPosition(match, roundIndex);
  const members = (position && profiles[position.seat]?.members) ?? [];
  const dealer = position && members[position.memberIndex % members.length];
  if (!position || !dealer) return undefined;
  const names = profiles.flatMap((profile) => profile.members.map(({ name }) => name));
  const name = shortenNames(names, MAX_NAME_LENGTH)[names.indexOf(dealer.name)] ?? dealer.name;
  const sentence = translate('matches.live.playerDeals', { ...getSubjectValues(dealer), name });
  const label = members.length > 1 ? sentence : translate('matches.live.deals');
  return { seat: position.seat, sentence, mark: { icon: 'cards', label } };
}
