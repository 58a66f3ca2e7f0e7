import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';

import { accentColors, themeColors } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { ListRow } from '../ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Switch passes `aria-label` on unconverted, and the native views ignore it.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.strongBorder, true: accentColors.tone }}
          thumbColor={themeColors.light.raisedFill}
        />
      }
    />
  );
}
