import AudioLines from 'lucide-react-native/icons/audio-lines';
import Brain from 'lucide-react-native/icons/brain';
import Guitar from 'lucide-react-native/icons/guitar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const BENEFITS = [
  { name: 'voice', Icon: AudioLines },
  { name: 'diagrams', Icon: Guitar },
  { name: 'memory', Icon: Brain },
] as const;

export function Pitch() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.pitch}>
      <Text variant="pageTitle" role="heading" style={styles.headline}>
        {t('paywall.headline')}
      </Text>
      {BENEFITS.map(({ name, Icon }) => (
        <View key={name} style={styles.benefit}>
          <Icon size={20} color={colors.text} />
          <Text style={styles.benefitText}>{t(`paywall.benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { gap: spacing.small },
  headline: { fontSize: 32, lineHeight: 36, marginBottom: spacing.tiny },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  benefitText: { flex: 1, fontSize: 15 },
});
