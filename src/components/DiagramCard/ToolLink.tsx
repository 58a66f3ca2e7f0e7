import type { DiagramSpec } from '@fretside/core';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

/** Returns the name and params of the route that shows `spec`. A strum has no tool. */
function getToolRoute(spec: DiagramSpec) {
  switch (spec.type) {
    case 'chord_voicing':
      return ['ChordDetail', spec.params] as const;
    case 'scale':
      return ['Scales', { spec }] as const;
    case 'note_map':
      return ['NoteMap', { spec }] as const;
    case 'triad':
    case 'caged':
    case 'power_chord':
      return ['Shapes', { spec }] as const;
    case 'circle_of_fifths':
      return ['Circle', { spec }] as const;
    case 'progression': {
      if ('progressionId' in spec.params) return ['PlayAlong', spec.params] as const;
      const params = { root: spec.params.root, mode: spec.params.mode };
      return ['Circle', { spec: { type: 'circle_of_fifths', params } }] as const;
    }
    case 'strum':
      return null;
  }
}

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
