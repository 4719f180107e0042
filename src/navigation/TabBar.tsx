import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { useLocale } from '../components/LocaleContext';
import { Touchable } from '../components/Touchable';
import { translate } from '../translations/translate';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Matches: 'scoreboard-outline',
  Players: 'account-group-outline',
  Games: 'cards-playing-outline',
  Stats: 'chart-line',
  Settings: 'cog-outline',
};

const MIN_WIDTH_FOR_FULL_LABELS = 360;

const Container = styled.View<{ $insets: EdgeInsets }>`
  flex-direction: row;
  justify-content: center;
  padding: 0 ${({ $insets }) => $insets.right + 4}px ${({ $insets }) => $insets.bottom}px
    ${({ $insets }) => $insets.left + 4}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.border};
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Tab = styled(Touchable)<{ $isInline: boolean }>`
  flex-grow: 1;
  max-width: 170px;
  flex-direction: ${({ $isInline }) => ($isInline ? 'row' : 'column')};
  align-items: center;
  justify-content: center;
  gap: ${({ $isInline }) => ($isInline ? 4 : 2)}px;
  padding: 7px 0;
`;

const IconPill = styled.View<{ $isSelected: boolean }>`
  width: 50px;
  height: 30px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 15px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentTint' : 'surface']};
`;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  isSelected: boolean;
}

// Memoized, because the navigator renders its bar twice for each change of tab.
const TabButton = memo(function TabButton({
  name,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  useLocale();
  const { width, height } = useWindowDimensions();
  const label = translate(`common.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  return (
    <Tab
      $isInline={width > height}
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
    >
      <IconPill $isSelected={isSelected}>
        <Icon name={TAB_ICONS[name]} color={color} />
      </IconPill>
      <AppText
        size={width < MIN_WIDTH_FOR_FULL_LABELS ? 10 : 12}
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {label}
      </AppText>
    </Tab>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <Container role="tablist" $insets={insets}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParams}
          isSelected={index === state.index}
          navigation={navigation}
        />
      ))}
    </Container>
  );
}
