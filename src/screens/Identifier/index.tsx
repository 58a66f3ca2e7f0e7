import type { MarkerLabelMode } from '@fretside/core';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNeckContent } from '@/components/DiagramView/useNeckContent';
import { LabelModeControl } from '@/components/LabelModeControl';
import { ScrollingNeck } from '@/components/ScrollingNeck';
import { ToolScreen } from '@/components/ToolScreen';
import { DiagramHeading } from '@/components/ToolScreen/DiagramHeading';
import { CaptionedGroup, FullBleed } from '@/components/ToolScreen/layout';
import { useToolDimensions } from '@/components/ToolScreen/useToolDimensions';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getDiagramCaption } from '@/locales/diagramText';

import { Readings } from './Readings';
import { StringButtons } from './StringButtons';
import { ALL_MUTED, useShapeIdentifier } from './useShapeIdentifier';

/** Six 44-point strings and the fret numbers. */
const NECK_HEIGHT = 290;
const OPEN_POSITION = { firstFret: 0, lastFret: 4 };

export function IdentifierScreen() {
  const { t } = useTranslation();
  const { pageWidth } = useToolDimensions();
  const { shape, status, readings, reading, togglePosition, setFrets, selectReading } =
    useShapeIdentifier();
  const [labelMode, setLabelMode] = useState<MarkerLabelMode>();
  const neckContent = useNeckContent(shape, { labelMode });
  const isEmpty = shape.markers.length === 0;
  const title = status === 'named' ? reading?.name : t(`identifier.statuses.${status}`);
  useAnnouncement(isEmpty ? undefined : title);

  function getCaption(): string {
    if (status === 'too_few_notes') return t('identifier.tapHint');
    const notes = getDiagramCaption(shape);
    if (!reading?.omittedDegrees.length) return notes;
    return t('identifier.omitted', { notes, degrees: reading.omittedDegrees.join(', ') });
  }

  function getQuestion(): string | null {
    if (status === 'too_few_notes') return null;
    if (reading?.kind === 'chord') return t('identifier.chordQuestion', { name: reading.name });
    return t('identifier.notesQuestion', { notes: shape.noteNames.join(', ') });
  }

  function showReading(readingIndex: number): void {
    selectReading(readingIndex);
    // Readings of one shape differ in their degrees, not in their notes.
    setLabelMode('degrees');
  }

  return (
    <ToolScreen
      title={t('tools.names.Identifier')}
      question={getQuestion()}
      actions={
        <IconButton
          variant="glass"
          icon={Eraser}
          label={t('identifier.clear')}
          isDisabled={isEmpty}
          onPress={() => setFrets(ALL_MUTED)}
        />
      }
    >
      <DiagramHeading
        diagram={status === 'too_few_notes' ? null : shape}
        title={title}
        caption={getCaption()}
        labelMode={labelMode}
        hasFixedHeight
      />
      <FullBleed>
        <ScrollingNeck
          {...neckContent}
          width={pageWidth}
          height={NECK_HEIGHT}
          focusRange={OPEN_POSITION}
          onPressPosition={togglePosition}
          hasOverview
        />
      </FullBleed>
      <Readings
        status={status}
        readings={readings}
        selectedReading={reading}
        onSelectReading={showReading}
        onSelectExample={setFrets}
      />
      <CaptionedGroup caption={t('identifier.strings')}>
        <StringButtons frets={shape.frets} onTogglePosition={togglePosition} />
      </CaptionedGroup>
      <LabelModeControl layout={shape} value={labelMode} onChange={setLabelMode} />
    </ToolScreen>
  );
}
