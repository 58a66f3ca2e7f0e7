import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useAskTutor } from '@/hooks/useAskTutor';
import { useStopDiagramOnBlur } from '@/hooks/useDiagramPlayback';
import { usePageSize } from '@/hooks/usePageSize';
import { spacing } from '@/themes/tokens';

/** In a shorter window, or with larger text, the button scrolls with the page. */
const MIN_HEIGHT_WITH_FOOTER = 700;

interface ToolScreenProps {
  title: string;
  /** What "Ask the tutor about this" asks; null disables the button. */
  question: string | null;
  actions?: ReactNode;
  children: ReactNode;
}

/** The page of a neck tool. */
export function ToolScreen({ title, question, actions, children }: ToolScreenProps) {
  const { t } = useTranslation();
  const askTutor = useAskTutor();
  const { height, fontScale } = usePageSize();
  const hasFooter = height / fontScale >= MIN_HEIGHT_WITH_FOOTER;
  useStopDiagramOnBlur();

  const askButton = (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('tools.askTutor')}
      isDisabled={question === null}
      onPress={() => question !== null && askTutor(question)}
    />
  );

  return (
    <Screen
      title={title}
      actions={actions}
      footer={hasFooter ? askButton : undefined}
      contentStyle={styles.content}
    >
      {children}
      {!hasFooter && askButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium, paddingTop: spacing.tiny },
});
