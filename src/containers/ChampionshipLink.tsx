import type { ReactElement } from 'react';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { Row } from '../components/layout';
import type { Match } from '../domain/records/match';
import { useAppNavigation } from '../navigation/routes';
import { selectMatchChampionship } from '../store/championships/championshipSelectors';
import { useAppSelector } from '../store/hooks';
import { translate } from '../translations/translate';

/** Names the championship of `match`, and opens it. Renders nothing for an ordinary match. */
export function ChampionshipLink({ match }: { match: Match }): ReactElement | null {
  const navigation = useAppNavigation();
  const championship = useAppSelector((state) => selectMatchChampionship(state, match));
  if (!championship) return null;
  const { id: championshipId, name } = championship;
  return (
    <Row>
      <Chip
        isHighlighted
        label={name}
        accessibilityLabel={translate('championships.open', { name })}
        leading={<Icon name="trophy-outline" size={20} color="accent" />}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Championship', { championshipId }, { pop: true })}
      />
    </Row>
  );
}
