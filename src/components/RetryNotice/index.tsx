import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';

interface RetryNoticeProps {
  text: string;
  /** Must not reject. */
  onRetry: () => Promise<void>;
  style?: StyleProp<ViewStyle>;
}

/** Reports a failed read above content that is still usable. */
export function RetryNotice({ text, onRetry, style }: RetryNoticeProps) {
  const { t } = useTranslation();
  const action = { label: t('common.tryAgain'), onPress: () => void onRetry() };
  return <Notice tone="warning" text={text} action={action} style={style} />;
}
