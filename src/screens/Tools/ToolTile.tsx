import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { tools } from '@/locales/en/tools';
import { radii, spacing } from '@/themes/tokens';

import { DRAWING_HEIGHT } from './drawings';

interface ToolTileProps {
  route: keyof typeof tools.names;
  caption: string;
  /** The drawing. */
  children: ReactNode;
}

export function ToolTile({ route, caption, children }: ToolTileProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`tools.names.${route}`);

  return (
    <Touchable
      label={name}
      accessibilityHint={caption}
      onPress={() => navigation.navigate(route)}
      style={styles.tile}
    >
      <Card style={styles.card}>
        <View aria-hidden style={styles.drawing}>
          {children}
        </View>
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.5}>
          {name}
        </Text>
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {caption}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Two fit a row, and the ninth grows to the full width.
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, paddingVertical: spacing.medium, borderRadius: radii.tile },
  drawing: {
    minHeight: DRAWING_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 6,
  },
});
