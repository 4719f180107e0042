import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { GameCoverTile } from '../../components/covers/GameCover';
import { Icon } from '../../components/Icon';
import { Fill, PaddedCard, Row, WrappingRow } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import {
  getChampionIds,
  getFinishedFraction,
  type ChampionshipView,
} from '../../domain/championship/progress';
import { getProfile } from '../../domain/roster/profiles';
import {
  describeFormat,
  describePlayedCount,
  describeStatus,
} from '../../formatters/championshipText';
import { formatDate, joinDetails } from '../../formatters/format';
import { translate } from '../../translations/translate';

interface ChampionshipCardProps {
  view: ChampionshipView;
  onPress: () => void;
}

export function ChampionshipCard({ view, onPress }: ChampionshipCardProps): ReactElement {
  const { championship, progress, roster, game, gameName } = view;
  const { name, format, mode, createdAt } = championship;
  const entrantIds = progress.entrants.activeIds;
  const championIds = getChampionIds(progress);
  const hasChampion = championIds.length > 0;
  const subtitle = joinDetails(gameName, describeFormat(format));
  const statusText = describeStatus(championship, progress, roster);
  const details = joinDetails(
    translate(`championships.entrantCount.${mode}`, { count: entrantIds.length }),
    hasChampion ? formatDate(createdAt) : describePlayedCount(progress),
  );
  const warning =
    (progress.conflicts.length > 0 || progress.qualifierStatus === 'changed') &&
    translate('championships.status.needsDecision');
  const avatars = hasChampion
    ? championIds.flatMap((id) => getProfile(roster, id).members)
    : entrantIds.map((id) => getProfile(roster, id));

  return (
    <Touchable
      aria-label={[name, subtitle, statusText, details, warning].filter(Boolean).join(', ')}
      onPress={() => onPress()}
    >
      <PaddedCard>
        <Row $gap={12}>
          <GameCoverTile game={game} />
          <Fill>
            <AppText variant="heading" weight="semibold" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          </Fill>
          <Icon name="chevron-right" color="textMuted" />
        </Row>
        {!hasChampion && !progress.series && (
          <ProgressBar fraction={getFinishedFraction(progress)} />
        )}
        <Row>
          {hasChampion && <Icon name="trophy-outline" color="accent" />}
          <Fill>
            {!!statusText && (
              <AppText variant="label" numberOfLines={2}>
                {statusText}
              </AppText>
            )}
            <AppText variant="small" color="textSecondary">
              {details}
            </AppText>
          </Fill>
          <AvatarStack members={avatars} size={28} />
        </Row>
        {warning && (
          <WrappingRow>
            <Badge tone="warning" label={warning} />
          </WrappingRow>
        )}
      </PaddedCard>
    </Touchable>
  );
}
