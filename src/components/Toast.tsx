import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import styled from 'styled-components/native';
import { AppText } from './AppText';
import { announceMessage } from './feedback';
import { Row } from './layout';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useShowToast requires a ToastProvider');
});

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** The toast outlives the screen that shows it. `null` hides the current one. */
export function useShowToast(): (toast: Toast | null) => void {
  return useContext(SetToastContext);
}

const Container = styled(Row)`
  position: absolute;
  left: 16px;
  right: 16px;
  bottom: 8px;
  padding: 0 16px;
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.toastFill};
`;

const Message = styled.View`
  flex: 1;
  padding: 14px 0;
`;

const Action = styled(Touchable)`
  min-width: 48px;
  min-height: 48px;
  align-items: flex-end;
  justify-content: center;
`;

/** Draws the current toast at the bottom of its parent. */
export function ToastOutlet(): ReactElement | null {
  const toast = useContext(ToastContext);
  const showToast = useShowToast();
  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Container>
      <Message>
        <AppText color="onColor">{message}</AppText>
      </Message>
      {action && (
        <Action
          aria-label={action.label}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        >
          <AppText weight="bold" color="onColor">
            {action.label}
          </AppText>
        </Action>
      )}
    </Container>
  );
}
