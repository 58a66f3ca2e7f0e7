import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

export function SafetyNotice() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.3}>
      {t('common.safetyNotice')}
    </Text>
  );
}
