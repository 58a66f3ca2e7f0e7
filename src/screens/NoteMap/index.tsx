import {
  formatAccidentals,
  getNotePitchClass,
  listRootNames,
  tryResolveDiagram,
} from '@fretside/core';
import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScrollingNeckView } from '@/components/DiagramView/NeckView';
import { ScrollingNeck } from '@/components/ScrollingNeck';
import { ToolScreen } from '@/components/ToolScreen';
import { DiagramHeading } from '@/components/ToolScreen/DiagramHeading';
import { CaptionedGroup, FullBleed } from '@/components/ToolScreen/layout';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { WHOLE_NECK } from '@/lib/diagrams/neckGeometry';
import type { RootScreenProps } from '@/navigation/routes';
import { usePreference } from '@/stores/preferencesStore';

import { FretTable } from './FretTable';
import { NoteSets } from './NoteSets';

const DEFAULT_NOTES = ['C', 'G'];
const NO_MARKERS = [] as const;

export function NoteMapScreen({ route }: RootScreenProps<'NoteMap'>) {
  const { t } = useTranslation();
  const { pageWidth, neckHeight } = useToolDimensions();
  const preferFlats = usePreference('preferFlats');
  const [notes, setNotes] = useState(route.params?.spec.params.notes ?? DEFAULT_NOTES);
  const diagram = useMemo(
    () => tryResolveDiagram({ type: 'note_map', params: { notes } }, { preferFlats }),
    [notes, preferFlats],
  );
  const rootNames = listRootNames(preferFlats);
  const selectedPitchClasses = new Set(notes.map(getNotePitchClass));
  const neckProps = { width: pageWidth, height: neckHeight, hasOverview: true };
  const question =
    diagram &&
    t('noteMap.question', { count: diagram.noteNames.length, notes: diagram.noteNames.join(', ') });

  function toggleNote(pitchClass: number): void {
    setNotes(
      rootNames.filter((_, index) => selectedPitchClasses.has(index) !== (index === pitchClass)),
    );
  }

  return (
    <ToolScreen
      title={t('tools.names.NoteMap')}
      question={question}
      actions={
        <IconButton
          variant="glass"
          icon={Eraser}
          label={t('noteMap.clear')}
          isDisabled={!diagram}
          onPress={() => setNotes([])}
        />
      }
    >
      {diagram ? (
        <DiagramHeading diagram={diagram} hasFixedHeight />
      ) : (
        <DiagramHeading
          diagram={null}
          title={t('noteMap.emptyTitle')}
          caption={t('noteMap.emptyCaption')}
          hasFixedHeight
        />
      )}
      <FullBleed>
        {diagram ? (
          <ScrollingNeckView diagram={diagram} {...neckProps} />
        ) : (
          <ScrollingNeck markers={NO_MARKERS} focusRange={WHOLE_NECK} {...neckProps} />
        )}
      </FullBleed>
      <CaptionedGroup caption={t('noteMap.notes')}>
        <View style={styles.noteGrid}>
          {rootNames.map((note, pitchClass) => (
            <Chip
              key={note}
              label={formatAccidentals(note)}
              isSelected={selectedPitchClasses.has(pitchClass)}
              onPress={() => toggleNote(pitchClass)}
              style={styles.note}
            />
          ))}
        </View>
      </CaptionedGroup>
      {diagram ? <FretTable diagram={diagram} /> : <NoteSets onSelect={setNotes} />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  noteGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  note: { flexGrow: 1, minWidth: '15%' },
});
