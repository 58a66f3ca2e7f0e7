import Check from 'lucide-react-native/icons/check';
import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePageSize } from '@/hooks/usePageSize';
import { accentColors, radii, sizes, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useIsCompact } from './useIsCompact';

/** `wrong` is the player's mistaken choice, and `other` is neither that nor the right one. */
export type ChoiceStatus = 'unanswered' | 'right' | 'wrong' | 'other';

/** Above this text scale, the buttons stack. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

interface ChoiceButtonProps {
  name: string;
  status: ChoiceStatus;
  isSounding: boolean;
  onPress: () => void;
}

/** Answers the question. Once it is answered, the button plays its choice for comparison. */
export function ChoiceButton({ name, status, isSounding, onPress }: ChoiceButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = usePageSize();
  const isCompact = useIsCompact();
  const { label, Icon, color, backgroundColor, borderColor } = {
    unanswered: {
      label: name,
      Icon: null,
      color: colors.text,
      backgroundColor: colors.card,
      borderColor: colors.strongBorder,
    },
    right: {
      label: t('earTraining.hearRight', { name }),
      Icon: Check,
      color: accentColors.label,
      backgroundColor: accentColors.success,
      borderColor: accentColors.success,
    },
    wrong: {
      label: t('earTraining.hearYours', { name }),
      Icon: X,
      color: colors.dangerText,
      backgroundColor: colors.card,
      borderColor: colors.dangerText,
    },
    other: {
      label: t('earTraining.hear', { name }),
      Icon: null,
      color: colors.secondaryText,
      backgroundColor: colors.card,
      borderColor: colors.border,
    },
  }[status];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fontScale > MAX_TWO_COLUMN_FONT_SCALE && styles.fullWidth,
        { backgroundColor, borderColor: isSounding ? colors.text : borderColor },
      ]}
    >
      {Icon && <Icon size={16} strokeWidth={3} color={color} />}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        isCentered
        style={[styles.name, { color }]}
      >
        {name}
      </Text>
      {status !== 'unanswered' && (
        <Volume2 size={15} color={color} fill={isSounding ? color : 'none'} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    padding: spacing.tiny,
    borderWidth: 1.5,
    borderRadius: radii.round,
  },
  compact: { minHeight: sizes.touchTarget, gap: 3 },
  fullWidth: { flexBasis: '100%' },
  name: { flexShrink: 1 },
});
