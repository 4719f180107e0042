import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { HeaderIconButton } from '../../../components/IconButton';
import { Row } from '../../../components/layout';
import { ListCard } from '../../../components/ListCard';
import { Section } from '../../../components/Section';
import { useIsShortWindow } from '../../../components/useIsShortWindow';
import { AppScreen } from '../../../containers/AppScreen';
import { useFocusedSelector } from '../../../containers/useFocusedSelector';
import { useNow } from '../../../containers/useNow';
import { useReportActions } from '../../../containers/useReportActions';
import { useStatusActions } from '../../../containers/useStatusActions';
import type { Player } from '../../../domain/records/player';
import type { Team } from '../../../domain/records/team';
import { getProfile } from '../../../domain/roster/profiles';
import { describeUsage } from '../../../formatters/usageText';
import { MenuItemList, MenuSheet, type MenuItem } from '../../../modals/MenuSheet';
import { useAppNavigation, type StackScreenProps } from '../../../navigation/routes';
import {
  selectListedRecords,
  selectResolvedRoster,
  selectUsage,
} from '../../../store/roster/rosterSelectors';
import { translate } from '../../../translations/translate';
import { CompetitorForm } from '../CompetitorForm';
import { CompetitorRow } from '../CompetitorRow';
import { MergePicker } from '../MergePicker';
import { MergeSheet, type MergePair } from '../MergeSheet';
import { CompetitorResults } from './CompetitorResults';

// The hero's name has left the screen at this scroll offset.
const TITLE_SCROLL_OFFSET = 48;

const ButtonSlot = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;

type OpenSheet = { name: 'menu' | 'form' | 'mergePicker' } | { name: 'merge'; pair: MergePair };

function CompetitorPage({ record }: { record: Player | Team }): ReactElement {
  const collection = 'memberIds' in record ? 'teams' : 'players';
  const navigation = useAppNavigation();
  const roster = useFocusedSelector(selectResolvedRoster);
  const usageById = useFocusedSelector(selectUsage);
  const listedRecords: (Player | Team)[] = useFocusedSelector(selectListedRecords)[collection];
  const getStatusActions = useStatusActions(collection);
  const { getStatsAction, getHistoryAction } = useReportActions(collection);
  const isShort = useIsShortWindow();
  const now = useNow();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const closeSheet = (): void => setSheet(null);

  const profile = getProfile(roster, record.id);
  const mergeCandidates = listedRecords.filter(({ id, archived }) => !archived && id !== record.id);
  const mergeAction: MenuItem = {
    icon: 'call-merge',
    label: translate('players.merge.action'),
    description: translate(`players.${collection}.mergeDescription`),
    onPress: () => setSheet({ name: 'mergePicker' }),
  };
  // The list then shows the change, and the toast that undoes it.
  const statusActions = getStatusActions(record).map((action) => ({
    ...action,
    onPress: () => {
      navigation.goBack();
      action.onPress();
    },
  }));
  const canMerge = mergeCandidates.length > 0 && !record.archived;
  const manageActions = canMerge ? [mergeAction, ...statusActions] : statusActions;
  const reportButtons = (
    <Row>
      {[getStatsAction(record.id), getHistoryAction(record.id)].map((action) => (
        <ButtonSlot key={action.label}>
          <Button variant="secondary" {...action} />
        </ButtonSlot>
      ))}
    </Row>
  );

  return (
    <AppScreen
      title={isScrolled ? profile.name : ''}
      color={profile.color}
      isWide
      actions={
        <>
          <HeaderIconButton
            icon="pencil-outline"
            accessibilityLabel={translate('players.edit')}
            onPress={() => setSheet({ name: 'form' })}
          />
          <HeaderIconButton
            icon="dots-horizontal"
            accessibilityLabel={translate('common.moreActions')}
            onPress={() => setSheet({ name: 'menu' })}
          />
        </>
      }
      footer={!isShort && reportButtons}
    >
      <ScrollView
        // Pulling down would part the hero from the header.
        bounces={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
        }
      >
        <CompetitorResults collection={collection} profile={profile} isArchived={record.archived}>
          {collection === 'teams' && (
            <Section title={translate('players.page.members')}>
              <ListCard>
                {profile.members.map((member, index) => (
                  <CompetitorRow
                    key={index}
                    profile={getProfile(roster, member.id)}
                    usageText={describeUsage(usageById, member.id, now)}
                    trailing={<Icon name="chevron-right" />}
                    onPress={() => navigation.push('Competitor', { competitorId: member.id })}
                  />
                ))}
              </ListCard>
            </Section>
          )}
          {isShort && reportButtons}
          <Section title={translate('players.page.manage')}>
            <MenuItemList items={manageActions} />
          </Section>
        </CompetitorResults>
      </ScrollView>
      {sheet?.name === 'menu' && (
        <MenuSheet title={profile.name} items={manageActions} onClose={closeSheet} />
      )}
      {sheet?.name === 'form' && (
        <CompetitorForm
          collection={collection}
          recordId={record.id}
          actions={statusActions}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'mergePicker' && (
        <MergePicker
          record={record}
          candidates={mergeCandidates}
          onSelect={(pair) => setSheet({ name: 'merge', pair })}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'merge' && (
        <MergeSheet collection={collection} pair={sheet.pair} onClose={closeSheet} />
      )}
    </AppScreen>
  );
}

/** The page of a player or a team. After a merge, it shows the canonical record. */
export function CompetitorScreen({
  navigation,
  route,
}: StackScreenProps<'Competitor'>): ReactElement {
  const { competitorId } = route.params;
  const { playersById, teamsById } = useFocusedSelector(selectResolvedRoster);
  const record = playersById.get(competitorId) ?? teamsById.get(competitorId);
  // A page that deletes its record keeps its content while it slides out.
  if (record && !(record.deleted && navigation.isFocused()))
    return <CompetitorPage record={record} />;
  return (
    <AppScreen title={translate('common.tabs.Players')}>
      <EmptyState
        icon="account-off-outline"
        title={translate('players.page.missingTitle')}
        message={translate('players.page.missingMessage')}
      />
    </AppScreen>
  );
}
