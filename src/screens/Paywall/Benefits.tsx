import { resolveDiagram } from '@fretside/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Brain from 'lucide-react-native/icons/brain';
import Guitar from 'lucide-react-native/icons/guitar';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { NeckDiagram } from '@/components/NeckDiagram';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const BENEFITS = [
  { name: 'voice', Icon: AudioLines },
  { name: 'diagrams', Icon: Guitar },
  { name: 'memory', Icon: Brain },
] as const;

const ARTWORK_SPEC = { type: 'scale', params: { root: 'A', scale: 'minor_pentatonic' } } as const;
const ARTWORK_FRET_RANGE = { firstFret: 3, lastFret: 12 };
const ARTWORK_HEIGHT = 132;
/** Below this window height, divided by the font scale, the artwork would push the prices out of view. */
const MIN_ARTWORK_WINDOW_HEIGHT = 760;

const MAX_BENEFIT_FONT_SCALE = 1.5;

function Artwork({ width }: { width: number }) {
  const markers = useMemo(
    () =>
      resolveDiagram(ARTWORK_SPEC).markers.map((marker) => ({ ...marker, label: marker.noteName })),
    [],
  );
  return (
    <View style={styles.artwork}>
      <NeckDiagram
        width={width}
        height={ARTWORK_HEIGHT}
        fretRange={ARTWORK_FRET_RANGE}
        markers={markers}
        hasFretNumbers={false}
      />
    </View>
  );
}

export function Benefits() {
  const { width, height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_ARTWORK_WINDOW_HEIGHT;
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.benefits}>
      {isTall && <Artwork width={width} />}
      <Text variant="headline" role="heading" style={isTall && styles.largeHeadline}>
        {t('paywall.headline')}
      </Text>
      {BENEFITS.map(({ name, Icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon size={20} color={colors.text} />
          <Text
            variant={isTall ? 'body' : 'caption'}
            maxFontSizeMultiplier={MAX_BENEFIT_FONT_SCALE}
            style={styles.benefitText}
          >
            {t(`paywall.benefits.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.small },
  artwork: { marginHorizontal: -spacing.gutter, marginBottom: spacing.tiny },
  largeHeadline: { fontSize: 32, lineHeight: 36, marginBottom: spacing.tiny },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  benefitText: { flex: 1 },
});
