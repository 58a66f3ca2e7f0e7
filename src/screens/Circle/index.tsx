import { type KeyMode, resolveDiagram } from '@fretside/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CircleDiagram } from '@/components/CircleDiagram';
import { DiagramView } from '@/components/DiagramView';
import { useSoundingKeyChordIndex } from '@/components/DiagramView/CircleView';
import { ToolScreen } from '@/components/ToolScreen';
import { DiagramHeading } from '@/components/ToolScreen/DiagramHeading';
import { CARD_INSET, useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { Card } from '@/components/ui/Card';
import { useDiagramPlayback } from '@/hooks/useDiagramPlayback';
import { clamp } from '@/lib/clamp';
import { MIN_TOUCHABLE_CIRCLE_SIZE } from '@/lib/diagrams/circleGeometry';
import { getDiagramTitle } from '@/locales/diagramText';
import type { RootScreenProps } from '@/navigation/routes';
import { playHaptic } from '@/services/haptics';
import { usePreference } from '@/stores/preferencesStore';
import { spacing } from '@/themes/tokens';

import { KeyChords } from './KeyChords';
import { KeyFacts } from './KeyFacts';

interface Key {
  root: string;
  mode: KeyMode;
}

const DEFAULT_KEY: Key = { root: 'C', mode: 'major' };
const MAX_CIRCLE_SIZE = 330;
const CHORD_HEIGHT = 200;

export function CircleScreen({ route }: RootScreenProps<'Circle'>) {
  const { t } = useTranslation();
  const { contentWidth } = useToolDimensions();
  const preferFlats = usePreference('preferFlats');
  const [key, setKey] = useState(route.params?.spec.params ?? DEFAULT_KEY);
  const [chordIndex, setChordIndex] = useState(0);
  const circle = useMemo(
    () => resolveDiagram({ type: 'circle_of_fifths', params: key }, { preferFlats }),
    [key, preferFlats],
  );
  const sequenceIndex = useSoundingKeyChordIndex(circle);
  const chord = circle.chords[sequenceIndex ?? chordIndex]!;
  const soundingIndex = useDiagramPlayback(chord).isPlaying ? chordIndex : sequenceIndex;

  function selectKey({ root, mode }: Key): void {
    playHaptic('selection');
    setKey({ root, mode });
    setChordIndex(0);
  }

  return (
    <ToolScreen
      title={t('tools.names.Circle')}
      question={t('circle.question', { key: getDiagramTitle(circle) })}
    >
      <DiagramHeading diagram={circle} caption={t('circle.hint')} />
      <View style={styles.circle}>
        <CircleDiagram
          circle={circle}
          size={clamp(contentWidth, MIN_TOUCHABLE_CIRCLE_SIZE, MAX_CIRCLE_SIZE)}
          soundingChordIndex={soundingIndex}
          onSelectKey={selectKey}
        />
      </View>
      <KeyFacts circle={circle} onSelectRelativeKey={() => selectKey(circle.relativeKey)} />
      <KeyChords
        circle={circle}
        selectedIndex={chordIndex}
        soundingIndex={soundingIndex}
        onSelect={setChordIndex}
      />
      <Card style={styles.chordCard}>
        <DiagramHeading diagram={chord} />
        <DiagramView
          diagram={chord}
          width={contentWidth - CARD_INSET}
          height={CHORD_HEIGHT}
          isAnimated
        />
      </Card>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', marginHorizontal: -spacing.gutter },
  chordCard: { gap: spacing.small },
});
