import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Cover } from '@/components/Cover';
import { Text } from '@/components/ui/Text';
import { getKeyName } from '@/locales/diagramText';
import { spacing } from '@/themes/tokens';

import { usePlayAlongLayout } from './layout';
import { usePlayAlong } from './playAlongContext';

export function Summary() {
  const { t } = useTranslation();
  const { coverSize, isShort } = usePlayAlongLayout();
  const { id, title, genre } = usePlayAlong((state) => state.progression);
  const { tonicName, mode, timeSig, feel } = usePlayAlong((state) => state.resolved);
  const details = [
    t(`progressions.genres.${genre}`),
    getKeyName(tonicName, mode),
    timeSig,
    ...(feel === 'swing' ? [t('diagrams.swing')] : []),
  ];

  return (
    <View style={styles.summary}>
      <Cover progressionId={id} size={coverSize} radius={coverSize / 5} />
      <View style={styles.texts}>
        <Text variant={isShort ? 'title' : 'section'} role="heading" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text variant={isShort ? 'caption' : 'callout'} maxFontSizeMultiplier={1.4}>
          {details.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
});
