import { formatAccidentals, getNotePitchClass } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiagramCard } from '@/components/DiagramCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAskTutor } from '@/hooks/useAskTutor';
import { getKeyName } from '@/locales/diagramText';
import { sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { usePlayAlongLayout } from './layout';
import { usePlayAlong } from './playAlongContext';

export function TeachingFocus() {
  const { t } = useTranslation();
  const askTutor = useAskTutor();
  const { title, key, teachingFocus } = usePlayAlong((state) => state.progression);
  const { tonicName, tonicPitchClass, mode, chords } = usePlayAlong((state) => state.resolved);
  const originalRoot = key.split(' ')[0]!;
  const question = t('playAlong.question', {
    title,
    key: getKeyName(tonicName, mode),
    chords: [...new Set(chords.map(({ name }) => name))].join(', '),
  });

  return (
    <Card style={styles.focus}>
      <Text variant="label" color="secondaryText" role="heading">
        {t('playAlong.focusTitle')}
      </Text>
      <Text>{teachingFocus}</Text>
      {getNotePitchClass(originalRoot) !== tonicPitchClass && (
        <Text variant="caption" color="secondaryText">
          {t('playAlong.focusKey', { key: getKeyName(formatAccidentals(originalRoot), mode) })}
        </Text>
      )}
      <Button
        variant="secondary"
        icon={MessageCircle}
        label={t('playAlong.askTutor')}
        isCompact
        onPress={() => askTutor(question)}
        style={styles.askButton}
      />
    </Card>
  );
}

/** The scale is drawn here too, because leaving the screen stops the backing. */
export function SoloScale() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { contentWidth } = usePlayAlongLayout();
  const soloScale = usePlayAlong((state) => state.resolved.soloScale);
  const spec = useMemo(
    () => ({ ...soloScale, params: { ...soloScale.params, position: 1 } }),
    [soloScale],
  );

  return (
    <View>
      <Touchable
        role="link"
        label={t('playAlong.solo')}
        onPress={() => navigation.navigate('Scales', { spec })}
        style={styles.soloLink}
      >
        <Text variant="section">{t('playAlong.solo')}</Text>
        <ChevronRight size={20} color={colors.text} />
      </Touchable>
      <DiagramCard spec={spec} width={contentWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  focus: { gap: spacing.tiny },
  askButton: { marginTop: spacing.small },
  soloLink: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
