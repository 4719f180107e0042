import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/themes';
import { translate } from '../translations/translate';
import { AppText } from './AppText';
import { useAnnouncement } from './feedback';
import { IconButton } from './IconButton';
import { Column } from './layout';

// Android opens no keyboard for a field that is focused before its Modal's window is.
const ANDROID_AUTO_FOCUS_DELAY_MS = 250;

const Frame = styled.View<{ $borderColor: ColorName }>`
  flex-direction: row;
  align-items: center;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${({ theme }) => theme.radii.tile}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Leading = styled.View`
  margin: 0 -4px 0 12px;
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${({ multiline }) => (multiline ? 120 : 48)}px;
  max-height: 220px;
  padding: 12px;
  font-family: ${({ theme }) => theme.fonts.regular};
  font-size: 16px;
  color: ${({ theme }) => theme.colors.textPrimary};
`;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  isPassword?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" color="errorText">
      {message}
    </AppText>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  isPassword = false,
  leading,
  trailing,
  autoFocus = false,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const validBorderColor = isFocused ? 'accent' : 'borderStrong';
  const input = useRef<TextInput>(null);
  const isAutoFocusDelayed = autoFocus && Platform.OS === 'android';

  useImperativeHandle(ref, () => input.current as TextInput, []);
  useEffect(() => {
    if (!isAutoFocusDelayed) return;
    const timer = setTimeout(() => input.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutoFocusDelayed]);

  return (
    <Column $gap={6}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <Frame $borderColor={error ? 'errorText' : validBorderColor}>
        {!!leading && <Leading>{leading}</Leading>}
        <Input
          ref={input}
          aria-label={label}
          autoFocus={autoFocus && !isAutoFocusDelayed}
          placeholderTextColor={theme.colors.textMuted}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            accessibilityLabel={translate(
              isPasswordVisible ? 'common.hidePassword' : 'common.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </Frame>
      <FieldError message={error} />
      {!error && !!hint && (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
