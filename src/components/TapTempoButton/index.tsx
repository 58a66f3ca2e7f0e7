import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { clampBpm, createTapTempo, type TempoRange } from '@/lib/audio/tempo';
import { playHaptic } from '@/services/haptics';
import { radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface TapTempoButtonProps {
  range: TempoRange;
  onChange: (bpm: number) => void;
  /** An outlined "Tap" for a row of controls. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TapTempoButton({ range, onChange, isCompact, style }: TapTempoButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [tapTempo] = useState(createTapTempo);
  const touchDownMs = useRef<number | null>(null);

  function handlePress(): void {
    // A player's beat is the touch, not the release. A screen reader's press has no touch.
    const bpm = tapTempo.addTap(touchDownMs.current ?? performance.now());
    touchDownMs.current = null;
    if (bpm !== null) onChange(clampBpm(bpm, range));
  }

  return (
    <Touchable
      label={t('metronome.tempo.tap')}
      // Android's touch sound comes at the release, off the beat.
      android_disableSound
      onPressIn={() => {
        touchDownMs.current = performance.now();
        playHaptic('selection');
      }}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact
          ? [styles.compact, { borderColor: colors.strongBorder }]
          : { backgroundColor: colors.fill },
        style,
      ]}
    >
      <Text variant={isCompact ? 'label' : 'bodyStrong'} isCentered maxFontSizeMultiplier={1.4}>
        {t(isCompact ? 'metronome.tempo.tapShort' : 'metronome.tempo.tap')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.round,
  },
  compact: { borderWidth: 1 },
});
