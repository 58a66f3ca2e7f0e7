import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SafetyNotice } from '@/components/SafetyNotice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';

import { Preview } from './Preview';

export function VisitorTutor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      header="tab"
      title={t('common.tabs.Tutor')}
      layout="fill"
      footer={
        <>
          <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <SafetyNotice />
        </>
      }
    >
      <Preview />
    </Screen>
  );
}
