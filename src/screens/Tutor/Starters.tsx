import { TURN_COSTS } from '@fretside/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import Compass from 'lucide-react-native/icons/compass';
import Guitar from 'lucide-react-native/icons/guitar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/stores/connectivityStore';
import { accentColors, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { EdgeFades } from '@/components/ui/EdgeFades';
import { useTurnActions } from './useTurnActions';

const STARTERS = [
  { id: 'chord', icon: Guitar, fill: accentColors.root },
  { id: 'scale', icon: ChartNoAxesColumnIncreasing, fill: accentColors.tone },
  { id: 'strum', icon: AudioLines, fill: accentColors.sounding },
  { id: 'key', icon: Compass, fill: accentColors.earTraining },
] as const;

/** Fills an empty conversation with questions that one tap sends. */
export function Starters() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { sendText } = useTurnActions();

  return (
    <EdgeFades>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="headline" role="heading">
            {t('chat.starters.headline')}
          </Text>
          <Text color="secondaryText">{t('chat.starters.hint')}</Text>
        </View>
        {STARTERS.map(({ id, icon: Icon, fill }) => (
          <Touchable
            key={id}
            label={t(`chat.starters.${id}`)}
            disabled={!isOnline}
            onPress={() => sendText(t(`chat.starters.${id}`))}
            style={[styles.starter, { backgroundColor: colors.card, borderColor: colors.border }]}
          >
            <View style={[styles.badge, { backgroundColor: fill }]}>
              <Icon size={22} color={accentColors.label} />
            </View>
            <View style={styles.texts}>
              <Text variant="caption" color="secondaryText">
                {t(`chat.starters.topics.${id}`)}
              </Text>
              <Text variant="bodyStrong">{t(`chat.starters.${id}`)}</Text>
            </View>
            <ArrowUpRight size={18} color={colors.secondaryText} />
          </Touchable>
        ))}
        <Text variant="caption" color="secondaryText" isCentered style={styles.costs}>
          {t('common.turnCosts', TURN_COSTS)}
        </Text>
      </ScrollView>
    </EdgeFades>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
  heading: { gap: 6, marginBottom: spacing.medium },
  starter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderWidth: 1,
    borderRadius: radii.card,
    borderCurve: 'continuous',
  },
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderCurve: 'continuous',
  },
  texts: { flex: 1 },
  costs: { marginTop: spacing.small },
});
