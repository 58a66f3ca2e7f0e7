import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MicrophonePermissionPrompt } from '@/components/MicrophonePermissionPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { isMicrophoneUnavailable } from '@/stores/tunerListener';
import { useTunerStore } from '@/stores/tunerStore';
import { spacing } from '@/themes/tokens';

import { TunerPanel } from './TunerPanel';
import { TuningPicker } from './TuningPicker';

export function TunerScreen() {
  const { t } = useTranslation();
  const microphoneStatus = useTunerStore((state) => state.microphoneStatus);
  const startListening = useTunerStore((state) => state.startListening);
  const stopTuner = useTunerStore((state) => state.stopTuner);
  const isUnavailable = isMicrophoneUnavailable(microphoneStatus);
  useKeepAwake(useIsFocused() && !isUnavailable);

  useFocusEffect(
    useCallback(() => {
      startListening();
      return stopTuner;
    }, [startListening, stopTuner]),
  );

  return (
    <Screen header="back" title={t('tuner.title')} layout="fill">
      <View style={styles.controls}>
        <TuningPicker />
        {!isUnavailable && <ModeControl />}
      </View>
      {isUnavailable ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.unavailable}>
          {microphoneStatus === 'permissionDenied' ? (
            <MicrophonePermissionPrompt purpose="tuner" onGranted={startListening} />
          ) : (
            <EmptyState
              icon={MicOff}
              title={t('tuner.failedTitle')}
              message={t('tuner.failedMessage')}
              action={{ label: t('common.tryAgain'), onPress: startListening }}
            />
          )}
        </ScrollView>
      ) : (
        <TunerPanel />
      )}
    </Screen>
  );
}

function ModeControl() {
  const { t } = useTranslation();
  const isLocked = useTunerStore((state) => state.tuner.isLocked);
  const targetIndex = useTunerStore((state) => state.tuner.targetIndex);
  const lockString = useTunerStore((state) => state.lockString);
  const unlockString = useTunerStore((state) => state.unlockString);

  return (
    <SegmentedControl
      label={t('tuner.mode.label')}
      options={[
        { value: false, label: t('tuner.mode.auto') },
        { value: true, label: t('tuner.mode.manual') },
      ]}
      value={isLocked}
      onChange={(shouldLock) => (shouldLock ? lockString(targetIndex) : unlockString())}
      segmentWidth={66}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  unavailable: { flexGrow: 1 },
});
