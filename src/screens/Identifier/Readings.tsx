import { type ChordReading, MUTED_FRET, type ShapeIdentification } from '@fretside/core';
import { useTranslation } from 'react-i18next';

import { CaptionedGroup, FullBleed } from '@/components/ToolScreen/layout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Notice } from '@/components/ui/Notice';

const EXAMPLE_SHAPES = ['x02010', 'xx0233', '020100'];

interface ReadingsProps extends ShapeIdentification {
  selectedReading: ChordReading | null;
  onSelectReading: (readingIndex: number) => void;
  onSelectExample: (frets: number[]) => void;
}

function parseFrets(text: string): number[] {
  return text.split('').map((fret) => (fret === 'x' ? MUTED_FRET : Number(fret)));
}

/** The names of the shape, or what to do to get one. */
export function Readings({
  status,
  readings,
  selectedReading,
  onSelectReading,
  onSelectExample,
}: ReadingsProps) {
  const { t } = useTranslation();
  if (status === 'no_match') return <Notice text={t('identifier.noMatchHint')} />;

  return (
    <CaptionedGroup caption={t(status === 'named' ? 'identifier.names' : 'identifier.examples')}>
      <FullBleed>
        <ChipRow>
          {status === 'named'
            ? readings.map((reading, readingIndex) => (
                <Chip
                  key={reading.name}
                  label={reading.name}
                  spokenLabel={t('identifier.readAs', { name: reading.name })}
                  isSelected={reading === selectedReading}
                  onPress={() => onSelectReading(readingIndex)}
                />
              ))
            : EXAMPLE_SHAPES.map((example) => (
                <Chip
                  key={example}
                  variant="outline"
                  label={example.split('').join(' ')}
                  onPress={() => onSelectExample(parseFrets(example))}
                />
              ))}
        </ChipRow>
      </FullBleed>
    </CaptionedGroup>
  );
}
