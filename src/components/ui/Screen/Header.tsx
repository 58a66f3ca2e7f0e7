import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/themes/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const EXIT_BUTTONS = {
  back: { icon: ChevronLeft, labelKey: 'common.back' },
  close: { icon: X, labelKey: 'common.close' },
  down: { icon: ChevronDown, labelKey: 'common.close' },
} as const;

export interface HeaderProps {
  title?: string;
  /** `tab` has a large title. The others have that exit button and a centred title. */
  header?: 'tab' | keyof typeof EXIT_BUTTONS;
  actions?: ReactNode;
}

export function Header({ title, header = 'back', actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (header === 'tab') {
    return (
      <View style={styles.header}>
        <Text variant="pageTitle" role="heading" numberOfLines={1} style={styles.largeTitle}>
          {title}
        </Text>
        {actions}
      </View>
    );
  }

  const { icon, labelKey } = EXIT_BUTTONS[header];
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton variant="glass" icon={icon} label={t(labelKey)} onPress={navigation.goBack} />
      </View>
      {title !== undefined && (
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  largeTitle: { flex: 1 },
  title: { flexShrink: 1 },
  side: { flex: 1, minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  actions: { justifyContent: 'flex-end', gap: spacing.small },
});
