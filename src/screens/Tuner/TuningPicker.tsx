import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerButton } from '@/components/ui/PickerButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Tuning } from '@/lib/tuner/tunings';
import { playHaptic } from '@/services/haptics';
import { useAppScope } from '@/stores/scopeContext';
import { useSelectedTuning, useTuningActions } from '@/stores/tuningsStore';

import { TuningEditor } from './TuningEditor';
import { TuningList } from './TuningList';

interface EditorState {
  draft: Tuning;
  isNew: boolean;
  /** A saved form stays in place while the sheet slides away. */
  isSaved?: boolean;
}

export function TuningPicker() {
  const { t } = useTranslation();
  const { createUuid } = useAppScope().services;
  const selectedTuning = useSelectedTuning();
  const { selectTuning, saveTuning, deleteTuning } = useTuningActions();
  const [isOpen, setIsOpen] = useState(false);
  // The draft outlives the sheet, so that dismissing it by accident loses nothing.
  const [editor, setEditor] = useState<EditorState | null>(null);

  function handleOpen(): void {
    if (editor?.isSaved) setEditor(null);
    setIsOpen(true);
  }

  function handleSelect({ id }: Tuning): void {
    playHaptic('selection');
    selectTuning(id);
    setIsOpen(false);
  }

  function handleSave(tuning: Tuning): void {
    saveTuning(tuning);
    setEditor(editor && { ...editor, isSaved: true });
    setIsOpen(false);
  }

  function handleDelete(tuningId: string): void {
    deleteTuning(tuningId);
    setEditor(null);
  }

  const editorTitle = editor && t(editor.isNew ? 'tuner.newTuning' : 'tuner.editor.editTitle');

  return (
    <>
      <PickerButton caption={t('tuner.tuning')} value={selectedTuning.name} onPress={handleOpen} />
      <Sheet
        title={editorTitle ?? t('tuner.tuning')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {editor ? (
          <TuningEditor
            draft={editor.draft}
            onChange={(draft) => setEditor({ ...editor, draft })}
            onSave={handleSave}
            onDelete={editor.isNew ? undefined : () => handleDelete(editor.draft.id)}
            onCancel={() => setEditor(null)}
          />
        ) : (
          <TuningList
            onSelect={handleSelect}
            onEdit={(draft) => setEditor({ draft, isNew: false })}
            onCreate={() =>
              setEditor({
                draft: { id: createUuid(), name: '', notes: selectedTuning.notes },
                isNew: true,
              })
            }
          />
        )}
      </Sheet>
    </>
  );
}
