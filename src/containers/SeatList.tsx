import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { AvatarStack } from '../components/Avatar';
import { IconButton } from '../components/IconButton';
import { Fill, Row } from '../components/layout';
import { ListCard } from '../components/ListCard';
import { moveItem } from '../domain/match/seating';
import type { Profile } from '../domain/roster/profiles';
import { formatNumber } from '../formatters/format';
import { translate } from '../translations/translate';

const SeatRow = styled(Row)`
  padding: 4px 4px 4px 12px;
`;

const SeatNumber = styled(AppText)`
  min-width: 16px;
`;

interface SeatListProps<Item> {
  items: readonly Item[];
  /** In the order of `items`. */
  profiles: readonly Profile[];
  describeItem?: (item: Item) => string | undefined;
  onChange: (items: Item[]) => void;
}

/** The selected competitors in seat order, each with a move-up and a remove button. */
export function SeatList<Item>({
  items,
  profiles,
  describeItem,
  onChange,
}: SeatListProps<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <ListCard>
      {items.map((item, index) => {
        const { id, name = '', members = [] } = profiles[index] ?? {};
        const description = describeItem?.(item);
        return (
          <SeatRow key={id}>
            <SeatNumber variant="small" color="textSecondary" align="center" isNumeric>
              {formatNumber(index + 1)}
            </SeatNumber>
            <AvatarStack members={members} size={28} maxCount={3} />
            <Fill>
              <AppText variant="label" numberOfLines={2}>
                {name}
              </AppText>
              {!!description && (
                <AppText variant="small" color="textSecondary">
                  {description}
                </AppText>
              )}
            </Fill>
            <Row $gap={0}>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  accessibilityLabel={translate('matches.new.moveUp', { name })}
                  onPress={() => onChange(moveItem(items, index, index - 1))}
                />
              )}
              <IconButton
                icon="close"
                accessibilityLabel={translate('matches.new.remove', { name })}
                onPress={() => onChange(items.filter((other) => other !== item))}
              />
            </Row>
          </SeatRow>
        );
      })}
    </ListCard>
  );
}
