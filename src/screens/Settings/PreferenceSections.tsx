import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import Hand from 'lucide-react-native/icons/hand';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChangePreferences } from '@/hooks/useChangePreferences';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

export function PreferenceSections() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useSessionStore((state) => state.account);
  const preferences = usePreferencesStore((state) => state.value.preferences);
  const changePreferences = useChangePreferences();

  return (
    <>
      <ListSection title={t('settings.tutor.title')}>
        <SwitchRow
          icon={Volume2}
          title={t('settings.tutor.voiceReplies')}
          subtitle={t('settings.tutor.voiceRepliesHint')}
          value={preferences.voiceReplies}
          onChange={(voiceReplies) => changePreferences({ voiceReplies })}
        />
        {account && (
          <ListRow
            icon={Brain}
            title={t('settings.tutor.memory')}
            onPress={() => navigation.navigate('Memory')}
          />
        )}
      </ListSection>
      <ListSection title={t('settings.neck.title')}>
        <SwitchRow
          icon={Hand}
          title={t('settings.neck.leftHanded')}
          value={preferences.leftHanded}
          onChange={(leftHanded) => changePreferences({ leftHanded })}
        />
        <ListRow
          icon={Music}
          title={t('settings.neck.noteNames')}
          trailing={
            <SegmentedControl
              label={t('settings.neck.noteNames')}
              options={[
                { value: false, label: t('settings.neck.sharps') },
                { value: true, label: t('settings.neck.flats') },
              ]}
              value={preferences.preferFlats}
              onChange={(preferFlats) => changePreferences({ preferFlats })}
              segmentWidth={68}
            />
          }
        />
      </ListSection>
    </>
  );
}
