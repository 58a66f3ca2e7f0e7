import { TURN_COSTS } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { COMMANDS } from './commands';

/** Before the first question: what to ask, and the spoken commands. */
export function Introduction() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.introduction}>
      <View style={styles.section}>
        <Text variant="pageTitle" role="heading">
          {t('handsFree.intro.headline')}
        </Text>
        <Text color="secondaryText">{t('handsFree.intro.hint')}</Text>
      </View>
      <View style={styles.section}>
        <Text variant="label" color="secondaryText" role="heading">
          {t('handsFree.intro.examplesTitle')}
        </Text>
        {t('handsFree.intro.examples', { returnObjects: true }).map((text) => (
          <View key={text} style={[styles.example, { backgroundColor: colors.fill }]}>
            <Text variant="title">{t('handsFree.question', { text })}</Text>
          </View>
        ))}
      </View>
      <View style={styles.section}>
        <Text variant="label" color="secondaryText" role="heading">
          {t('handsFree.intro.commandsTitle')}
        </Text>
        <Card style={styles.commands}>
          {COMMANDS.map((command) => (
            <Text key={command} variant="callout" style={styles.command}>
              {t('handsFree.question', { text: t(`handsFree.commands.${command}`) })}
            </Text>
          ))}
        </Card>
        <Text variant="caption" color="secondaryText">
          {t('handsFree.intro.costs', TURN_COSTS)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 20 },
  section: { gap: spacing.small },
  example: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    borderRadius: radii.tile,
    borderBottomLeftRadius: spacing.tiny,
    borderCurve: 'continuous',
  },
  commands: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, paddingRight: 0 },
  command: { width: '50%' },
});
