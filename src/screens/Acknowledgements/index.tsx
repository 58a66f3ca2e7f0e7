import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export function AcknowledgementsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.acknowledgements')}>
      <Text color="secondaryText">{t('acknowledgements.introduction')}</Text>
      {t('acknowledgements.sections', { returnObjects: true }).map(({ title, credits }) => (
        <ListSection key={title} title={title}>
          {credits.map(({ name, text }) => (
            <ListRow key={name} title={name} subtitle={text} />
          ))}
        </ListSection>
      ))}
      <Text variant="caption" color="secondaryText">
        {t('acknowledgements.recordingsNote')}
      </Text>
      <Text variant="section" role="heading">
        {t('acknowledgements.mitTitle')}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('acknowledgements.mitText')}
      </Text>
    </Screen>
  );
}
