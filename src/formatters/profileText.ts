import { UNNAMED_SIDE_KEYS } from '../domain/match/seating';
import type { Match } from '../domain/records/match';
import { getMatchProfiles, type Profile } from '../domain/roster/profiles';
import type { Roster } from '../domain/roster/roster';
import { translate } from '../translations/translate';
import { formatNameList } from './format';
import { getLabelText } from './gameText';

/** `getMatchProfiles`, with the unnamed sides named in the app's language. */
export function getTranslatedProfiles(
  roster: Roster,
  match: Pick<Match, 'participants'>,
): Profile[] {
  return getMatchProfiles(roster, match, getLabelText);
}

/** "Ana and Ben" for a team, or `null` if the profile's name already says who plays. */
export function describeMembers({ name, members }: Profile): string | null {
  const memberNames = members.map((member) => member.name);
  const isNamedAfterMembers = memberNames.every((memberName) =>
    name.includes(memberName.split(' ')[0] ?? ''),
  );
  return isNamedAfterMembers ? null : formatNameList(memberNames);
}

/** For example "Aces (Ana and Ben)", or "Ana & Ben". */
export function describeLineup(profile: Profile): string {
  const members = describeMembers(profile);
  return members ? translate('history.lineup', { name: profile.name, members }) : profile.name;
}

/**
 * The values of a message about one subject, whose `count` selects the verb's form. A team takes the
 * plural, and so do "Us" and "Them".
 */
export function getSubjectValues({
  name,
  members = [],
}: {
  name: string;
  members?: readonly unknown[];
}): { name: string; count: number } {
  const isPlural =
    members.length > 1 || UNNAMED_SIDE_KEYS.some((key) => getLabelText({ key }) === name);
  return { name, count: isPlural ? 2 : 1 };
}
