import { useTranslation } from 'react-i18next';

import { CaptionedGroup } from '@/components/ToolScreen/layout';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';

const NOTE_SETS = [
  { id: 'openStrings', notes: ['E', 'A', 'D', 'G', 'B'] },
  { id: 'naturals', notes: ['C', 'D', 'E', 'F', 'G', 'A', 'B'] },
  { id: 'accidentals', notes: ['C#', 'D#', 'F#', 'G#', 'A#'] },
] as const;

export function NoteSets({ onSelect }: { onSelect: (notes: string[]) => void }) {
  const { t } = useTranslation();
  return (
    <CaptionedGroup caption={t('noteMap.setsCaption')}>
      <ListSection>
        {NOTE_SETS.map(({ id, notes }) => (
          <ListRow key={id} title={t(`noteMap.sets.${id}`)} onPress={() => onSelect([...notes])} />
        ))}
      </ListSection>
    </CaptionedGroup>
  );
}
