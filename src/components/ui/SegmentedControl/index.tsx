import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic } from '@/services/haptics';
import { fontFamilies, fontPostScriptNames, sizes } from '@/themes/tokens';
import { useFontScale } from '@/themes/useFontScale';
import { useTheme } from '@/themes/useTheme';

import type { Option } from '../Picker';

declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    /** Documented, but missing from the package's types. */
    testIDS?: string[];
  }
}

const FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.2;

/** UIKit finds a font by its PostScript name, and does not scale it. Android's labels are `Text`. */
function getFont(weight: keyof typeof fontPostScriptNames, fontScale: number) {
  if (Platform.OS === 'ios')
    return { fontFamily: fontPostScriptNames[weight], fontSize: FONT_SIZE };
  const fontSize = FONT_SIZE * Math.min(1, MAX_FONT_SCALE / fontScale);
  return { fontFamily: fontFamilies[weight], fontSize, fontWeight: 'normal' as const };
}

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
  const fontScale = useFontScale();
  const labels = options.map((option) => option.label);
  const width = segmentWidth === undefined ? undefined : segmentWidth * options.length;

  return (
    <NativeSegmentedControl
      accessibilityLabel={label}
      appearance={scheme}
      values={labels}
      // Android uses these as the segments' accessibility labels, and their indexes by default.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (!option) return;
        playHaptic('selection');
        onChange(option.value);
      }}
      backgroundColor={colors.fill}
      tintColor={colors.raisedFill}
      fontStyle={{ ...getFont('regular', fontScale), color: colors.text }}
      activeFontStyle={{ ...getFont('semibold', fontScale), color: colors.text }}
      style={[{ height: sizes.touchTarget, width }, style]}
    />
  );
}
