import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SafetyNotice } from '@/components/SafetyNotice';
import { CARD_INSET, useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { Screen } from '@/components/ui/Screen';
import { getMeter } from '@/lib/audio/meter';
import { useEarHistoryStore } from '@/stores/earHistoryStore';
import { useMetronomeSettings } from '@/stores/metronomeStore';
import { useSessionStore } from '@/stores/sessionStore';
import { useSelectedTuning } from '@/stores/tuningsStore';
import { spacing } from '@/themes/tokens';

import {
  CircleDrawing,
  EarTrainingDrawing,
  IdentifierDrawing,
  MetronomeDrawing,
  NeckDrawing,
  TunerDrawing,
} from './drawings';
import { ToolTile } from './ToolTile';

const MAX_NECK_WIDTH = 150;
const NOTE_MAP_HEIGHT = 96;

const OPEN_CHORD = {
  spec: { type: 'caged', params: { root: 'C', quality: 'major', shape: 'C' } },
  fretRange: { firstFret: 0, lastFret: 4 },
} as const;
const SCALE_BOX = {
  spec: { type: 'scale', params: { root: 'A', scale: 'minor_pentatonic' } },
  fretRange: { firstFret: 5, lastFret: 8 },
} as const;
const BARRE_CHORD = {
  spec: { type: 'caged', params: { root: 'C', quality: 'major', shape: 'A' } },
  fretRange: { firstFret: 2, lastFret: 6 },
} as const;
const NOTE_MAP = {
  spec: { type: 'note_map' as const, params: { notes: ['C', 'G'] } },
  fretRange: { firstFret: 0, lastFret: 12 },
};

export function ToolsScreen() {
  const { t } = useTranslation();
  const { contentWidth } = useToolDimensions();
  const { bpm, timeSignature } = useMetronomeSettings();
  const isVisitor = useSessionStore((state) => state.account === null);
  const tuning = useSelectedTuning();
  const bestStreak = useEarHistoryStore((state) => state.value.bestStreak);
  const neckWidth = Math.min((contentWidth - spacing.medium) / 2 - CARD_INSET, MAX_NECK_WIDTH);

  return (
    <Screen header="tab" title={t('tools.title')} footer={isVisitor && <SafetyNotice />}>
      <View style={styles.grid}>
        <ToolTile route="Tuner" caption={tuning.name}>
          <TunerDrawing />
        </ToolTile>
        <ToolTile route="Metronome" caption={t('metronome.summary', { bpm, timeSignature })}>
          <MetronomeDrawing beatCount={getMeter(timeSignature).beatsPerBar} />
        </ToolTile>
        <ToolTile route="Chords" caption={t('tools.captions.Chords')}>
          <NeckDrawing {...OPEN_CHORD} width={neckWidth} />
        </ToolTile>
        <ToolTile route="Scales" caption={t('tools.captions.Scales')}>
          <NeckDrawing {...SCALE_BOX} width={neckWidth} />
        </ToolTile>
        <ToolTile route="Shapes" caption={t('tools.captions.Shapes')}>
          <NeckDrawing {...BARRE_CHORD} width={neckWidth} />
        </ToolTile>
        <ToolTile route="Identifier" caption={t('tools.captions.Identifier')}>
          <IdentifierDrawing />
        </ToolTile>
        <ToolTile
          route="EarTraining"
          caption={
            bestStreak > 0
              ? t('earTraining.tileCaption', { count: bestStreak })
              : t('tools.captions.EarTraining')
          }
        >
          <EarTrainingDrawing />
        </ToolTile>
        <ToolTile route="Circle" caption={t('tools.captions.Circle')}>
          <CircleDrawing />
        </ToolTile>
        <ToolTile route="NoteMap" caption={t('tools.captions.NoteMap')}>
          <NeckDrawing {...NOTE_MAP} width={contentWidth - CARD_INSET} height={NOTE_MAP_HEIGHT} />
        </ToolTile>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.medium },
});
