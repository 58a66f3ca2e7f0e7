import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { motion, radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useExclusiveSheet } from './useExclusiveSheet';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the closing animation. */
  onClosed?: () => void;
  /** Dims the screen only slightly, so that it shows the effect of a choice. */
  isPreviewing?: boolean;
  children: ReactNode;
}

export function Sheet({ title, isOpen, onClose, onClosed, isPreviewing, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { isVisible, setIsPresented } = useExclusiveSheet(isOpen);

  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalWillShow={() => setIsPresented(true)}
      onModalHide={() => {
        setIsPresented(false);
        onClosed?.();
      }}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={motion.sheetMs}
      animationOutTiming={motion.sheetMs}
      // The default backdrop is a screen reader stop without a label.
      customBackdrop={<View style={[styles.container, { backgroundColor: colors.backdrop }]} />}
      backdropOpacity={isPreviewing ? 0.15 : 0.5}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable
          accessible={false}
          onPress={onClose}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.section }]}
        />
        <View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.card }]}
        >
          <View style={styles.header}>
            <Text variant="title" role="heading" maxFontSizeMultiplier={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + spacing.gutter },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1 },
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderCurve: 'continuous',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.gutter,
    paddingBottom: spacing.small,
  },
  title: { flex: 1 },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter },
});
