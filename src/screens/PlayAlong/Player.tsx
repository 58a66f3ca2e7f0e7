import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useTransportState } from '@/hooks/useTransport';
import { spacing } from '@/themes/tokens';

import { ChordCard } from './ChordCard';
import { ChordChart } from './ChordChart';
import { CoverTint } from './CoverTint';
import { Deck, LoopButton } from './Deck';
import { usePlayAlongLayout } from './layout';
import { SoloScale, TeachingFocus } from './Lesson';
import { usePlayAlong } from './playAlongContext';
import { ProgressionStrip } from './ProgressionStrip';
import { SoundOptions } from './SoundOptions';
import { Summary } from './Summary';

export function Player() {
  const { t } = useTranslation();
  const { isNarrow, isShort } = usePlayAlongLayout();
  const stop = usePlayAlong((state) => state.stop);
  const restart = usePlayAlong((state) => state.restart);
  const hasFailed = useTransportState(({ failedKind }) => failedKind === 'playAlong');
  useKeepAwake(useIsFocused());
  useFocusEffect(useCallback(() => stop, [stop]));

  return (
    <Screen
      header="down"
      title={t('playAlong.title')}
      background={<CoverTint />}
      actions={
        <>
          <IconButton
            variant="glass"
            icon={SkipBack}
            label={t('playAlong.restart')}
            onPress={restart}
          />
          {isNarrow && <LoopButton />}
        </>
      }
      contentStyle={isShort ? styles.shortContent : styles.content}
      footer={
        <>
          {hasFailed && <Notice tone="danger" text={t('playAlong.playbackFailed')} />}
          <Deck />
          <ProgressionStrip />
        </>
      }
    >
      <Summary />
      <ChordCard />
      <ChordChart />
      <SoundOptions />
      <TeachingFocus />
      <SoloScale />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingTop: spacing.tiny },
  shortContent: { gap: spacing.small, paddingTop: 0 },
});
