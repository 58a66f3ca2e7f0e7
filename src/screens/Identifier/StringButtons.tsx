import { MUTED_FRET } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { NeckPosition } from '@/lib/diagrams/neckGeometry';
import { describePosition } from '@/locales/diagramText';
import { usePreference } from '@/stores/preferencesStore';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface StringButtonsProps {
  frets: readonly number[];
  onTogglePosition: (position: NeckPosition) => void;
}

/** The shape as players write it. Opens and mutes strings while the nut is scrolled out of view. */
export function StringButtons({ frets, onTogglePosition }: StringButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stringLetters = t('diagrams.stringLetters', { returnObjects: true });

  return (
    <View style={[styles.row, usePreference('leftHanded') && styles.mirroredRow]}>
      {frets.map((fret, stringIndex) => (
        <Touchable
          key={stringIndex}
          label={t(fret === 0 ? 'identifier.muteString' : 'identifier.openString', {
            position: describePosition({ stringIndex, fret }),
          })}
          onPress={() => onTogglePosition({ stringIndex, fret: 0 })}
          style={[styles.button, { backgroundColor: colors.fill }]}
        >
          <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2}>
            {stringLetters[stringIndex]}
          </Text>
          <Text
            variant="title"
            color={fret === MUTED_FRET ? 'secondaryText' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {fret === MUTED_FRET ? '×' : fret}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.tiny },
  mirroredRow: { flexDirection: 'row-reverse' },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderRadius: 12,
    borderCurve: 'continuous',
  },
});
