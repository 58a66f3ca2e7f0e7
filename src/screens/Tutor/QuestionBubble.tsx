import Mic from 'lucide-react-native/icons/mic';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

interface QuestionBubbleProps {
  text: string;
  isSpoken?: boolean;
  isFailed?: boolean;
}

export function QuestionBubble({ text, isSpoken, isFailed }: QuestionBubbleProps) {
  const { colors } = useTheme();
  const textColor = isFailed ? 'text' : 'invertedText';
  return (
    <View style={[styles.bubble, { backgroundColor: isFailed ? colors.fill : colors.text }]}>
      {isSpoken && <Mic size={15} color={colors[textColor]} style={styles.icon} />}
      <Text color={textColor} selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '84%',
    alignSelf: 'flex-end',
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.small,
    marginBottom: 6,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderRadius: radii.tile,
    borderBottomRightRadius: 6,
    borderCurve: 'continuous',
  },
  icon: { flexShrink: 0, marginTop: spacing.tiny },
  text: { flexShrink: 1 },
});
