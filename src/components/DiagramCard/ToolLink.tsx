import type { DiagramSpec } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getToolRoute } from '@/lib/diagrams/toolRoutes';
import { sizes } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

export function ToolLink({ spec }: { spec: DiagramSpec }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const route = getToolRoute(spec);
  if (!route) return null;
  const [routeName] = route;
  const label = t(`diagrams.openIn.${routeName}`);

  return (
    <Touchable
      role="link"
      label={label}
      onPress={() => navigation.navigate(...route)}
      style={styles.link}
    >
      <Text variant="callout" color="secondaryText" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      <ChevronRight size={16} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
