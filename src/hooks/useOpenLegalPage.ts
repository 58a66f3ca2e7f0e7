import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAppScope } from '@/stores/scopeContext';
import { useToastStore } from '@/stores/toastStore';

export function useOpenLegalPage(): (page: 'terms' | 'privacy') => void {
  const { t } = useTranslation();
  const { legalUrls } = useAppScope().services;
  const showToast = useToastStore((state) => state.showToast);
  return (page) => {
    Linking.openURL(legalUrls[page]).catch(() => showToast(t('common.linkFailed')));
  };
}
