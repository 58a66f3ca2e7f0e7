import { getErrorCode } from '@fretside/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '@/locales/i18n';

import { EmptyState } from '../EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={getErrorCode(error) === 'network_unavailable' ? WifiOff : CircleAlert}
      title={title}
      message={getErrorText(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
