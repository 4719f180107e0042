import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Column, WrappingRow } from '../components/layout';
import type { MenuItem } from './MenuSheet';

const ButtonCell = styled.View`
  flex-grow: 1;
`;

interface ActionButtonsProps {
  actions: readonly MenuItem[];
}

/** A form's secondary actions as a row of buttons. A single action also shows its description. */
export function ActionButtons({ actions }: ActionButtonsProps): ReactElement {
  const description = actions.length === 1 ? actions[0]?.description : undefined;
  return (
    <Column $gap={6}>
      <WrappingRow>
        {actions.map(({ icon, label, isDestructive, onPress }) => (
          <ButtonCell key={label}>
            <Button
              variant={isDestructive ? 'danger' : 'secondary'}
              icon={icon}
              label={label}
              isCompact
              onPress={onPress}
            />
          </ButtonCell>
        ))}
      </WrappingRow>
      {!!description && (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      )}
    </Column>
  );
}
