import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { StyleProp, ViewStyle } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { fontFamilies, sizes } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import type { Option } from '../Picker';

interface SegmentedControlProps<Value> {
  /** What the control chooses, for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The control has no intrinsic width. Without this it fills its parent. */
  segmentWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  segmentWidth,
  style,
}: SegmentedControlProps<Value>) {
  const { scheme, colors } = useTheme();
  const width = segmentWidth === undefined ? undefined : segmentWidth * options.length;

  return (
    <NativeSegmentedControl
      accessibilityLabel={label}
      appearance={scheme}
      values={options.map((option) => option.label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (!option) return;
        playHaptic('selection');
        onChange(option.value);
      }}
      backgroundColor={colors.fill}
      tintColor={colors.raisedFill}
      fontStyle={{ fontFamily: fontFamilies.regular, fontSize: 13, color: colors.text }}
      activeFontStyle={{
        fontFamily: fontFamilies.semibold,
        fontSize: 13,
        fontWeight: 'normal',
        color: colors.text,
      }}
      style={[{ height: sizes.touchTarget, width }, style]}
    />
  );
}
