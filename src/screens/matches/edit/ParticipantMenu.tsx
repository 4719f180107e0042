import type { ReactElement } from 'react';
import {
  canLeave,
  canRemove,
  getCurrentDealer,
  hasFixedSides,
  type LineupEdit,
} from '../../../domain/match/lineupEdits';
import { getParticipantCompetitor, isUnnamed } from '../../../domain/match/seating';
import type { Match, Participant } from '../../../domain/records/match';
import type { Profile } from '../../../domain/roster/profiles';
import { getSubjectValues } from '../../../formatters/profileText';
import { MenuSheet, type MenuItem } from '../../../modals/MenuSheet';
import { translate } from '../../../translations/translate';

interface ParticipantMenuProps {
  match: Match;
  participant: Participant;
  profile: Profile;
  onEdit: (edit: LineupEdit) => void;
  onMove: (toSeat: number) => void;
  onReplace: () => void;
  onChangeStartingTotal: () => void;
  onClose: () => void;
}

export function ParticipantMenu({
  match,
  participant,
  profile,
  onEdit,
  onMove,
  onReplace,
  onChangeStartingTotal,
  onClose,
}: ParticipantMenuProps): ReactElement {
  const { key, seat } = participant;
  const hasLeft = participant.leftAt !== undefined;
  const dealer = getCurrentDealer(match);
  const replaceKey = isUnnamed(getParticipantCompetitor(participant, match.mode))
    ? 'name'
    : 'replace';

  const dealerItems = profile.members.flatMap(({ name }, memberIndex): MenuItem[] => {
    const isDealer = dealer?.seat === seat && dealer.memberIndex === memberIndex;
    if (!dealer || hasLeft || isDealer) return [];
    return [
      {
        icon: 'cards-outline',
        label: translate('matches.edit.makeDealer', getSubjectValues({ name })),
        onPress: () => onEdit({ kind: 'dealer', key, memberIndex }),
      },
    ];
  });
  const items: (MenuItem | false)[] = [
    !hasFixedSides(match) && {
      icon: 'account-switch-outline',
      label: translate(`matches.edit.${replaceKey}`),
      description: translate(`matches.edit.${replaceKey}Description`),
      onPress: onReplace,
    },
    hasLeft && {
      icon: 'login',
      label: translate('matches.edit.return'),
      onPress: () => onEdit({ kind: 'return', key }),
    },
    !hasLeft &&
      canLeave(match, participant) && {
        icon: 'logout',
        label: translate('matches.edit.leave'),
        description: translate('matches.edit.leaveDescription'),
        onPress: () => onEdit({ kind: 'leave', key }),
      },
    ...dealerItems,
    {
      icon: 'counter',
      label: translate('matches.edit.changeStart'),
      onPress: onChangeStartingTotal,
    },
    seat > 0 && {
      icon: 'arrow-up',
      label: translate('matches.edit.moveUp'),
      onPress: () => onMove(seat - 1),
    },
    seat < match.participants.length - 1 && {
      icon: 'arrow-down',
      label: translate('matches.edit.moveDown'),
      onPress: () => onMove(seat + 1),
    },
    canRemove(match, participant) && {
      icon: 'account-remove-outline',
      label: translate('matches.edit.remove'),
      isDestructive: true,
      onPress: () => onEdit({ kind: 'remove', key }),
    },
  ];
  return (
    <MenuSheet
      title={profile.name}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
