import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Header, type HeaderProps } from '../components/Header';
import { Column, Fill } from '../components/layout';
import { ToastOutlet } from '../components/Toast';
import { StorageBanner } from './StorageBanner';
import { PollingBanner } from './sync/PollingBanner';
import { SyncBanner } from './sync/SyncBanner';

const FILL_STYLE = { flex: 1 };

const SafeArea = styled.View<{ $insets: EdgeInsets }>`
  flex: 1;
  padding: 0 ${({ $insets }) => $insets.right}px ${({ $insets }) => $insets.bottom}px
    ${({ $insets }) => $insets.left}px;
`;

const Body = styled.View<{ $isWide: boolean }>`
  flex: 1;
  width: 100%;
  max-width: ${({ theme, $isWide }) => ($isWide ? '100%' : `${theme.maxContentWidth}px`)};
  align-self: center;
`;

const Footer = styled(Column)`
  padding: 8px ${({ theme }) => theme.gutter}px 12px;
`;

// Screens below the focused one stay mounted, and would announce each message again.
function WhenFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}

/** Keeps its height while the screen is covered, so that the content neither moves nor renders again. */
function BannerArea({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  return (
    <View
      style={!isFocused && { height }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <WhenFocused>{children}</WhenFocused>
    </View>
  );
}

interface AppScreenProps extends Omit<HeaderProps, 'onBack'> {
  /** The main action, kept at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** Uses the full width of a tablet or a landscape phone. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of every screen but Welcome: header, banners, safe areas, toast and footer. */
export function AppScreen({
  footer,
  isWide = false,
  children,
  ...headerProps
}: AppScreenProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(TabBarLayoutContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    // The negative offset removes the bottom inset while the keyboard is open.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={FILL_STYLE}
    >
      <Header {...headerProps} onBack={isTab ? undefined : () => navigation.goBack()} />
      <SafeArea $insets={{ ...insets, bottom: bottomInset }}>
        <BannerArea>
          <StorageBanner />
          {isTab ? <SyncBanner /> : <PollingBanner />}
        </BannerArea>
        <Body $isWide={isWide}>
          <Fill>
            {children}
            <WhenFocused>
              <ToastOutlet />
            </WhenFocused>
          </Fill>
          {!!footer && <Footer>{footer}</Footer>}
        </Body>
      </SafeArea>
    </KeyboardAvoidingView>
  );
}
