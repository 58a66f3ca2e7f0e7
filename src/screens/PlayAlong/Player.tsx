import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import SkipBack from 'lucide-react-native/icons/skip-back';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useTransportState } from '@/hooks/useTransport';
import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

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
import { useStrokePrefetch } from './useStrokePrefetch';

function Footer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasFailed = useTransportState(({ failedKind }) => failedKind === 'playAlong');
  return (
    <>
      <View style={[styles.separator, { backgroundColor: colors.border }]} />
      {hasFailed && <Notice tone="danger" text={t('playAlong.playbackFailed')} />}
      <Deck />
      <ProgressionStrip />
    </>
  );
}

export function Player() {
  const { t } = useTranslation();
  const { isNarrow, isShort } = usePlayAlongLayout();
  const stop = usePlayAlong((state) => state.stop);
  const restart = usePlayAlong((state) => state.restart);
  useKeepAwake(useIsFocused());
  useStrokePrefetch();
  useFocusEffect(useCallback(() => stop, [stop]));

  return (
    <Screen
      header="down"
      title={isNarrow ? undefined : t('playAlong.title')}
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
      footer={<Footer />}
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
  separator: { position: 'absolute', top: 0, left: 0, right: 0, height: 1 },
  shortContent: { gap: spacing.small, paddingTop: spacing.tiny },
});
