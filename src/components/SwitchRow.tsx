import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so its target is larger than the switch. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={title}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            thumbColor={colors.onColor}
            trackColor={{ true: colors.accent, false: colors.borderStrong }}
          />
        </View>
      }
    />
  );
}
