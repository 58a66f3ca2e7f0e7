import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import {
  convertMidiToNote,
  convertNoteToMidi,
  hasHighTension,
  MAX_TUNING_NAME_LENGTH,
  parseTuningName,
  type Tuning,
  type TuningNameError,
} from '@/lib/tuner/tunings';
import { playHaptic } from '@/services/haptics';
import { NAMED_PRESET_TUNINGS, useTuningsStore } from '@/stores/tuningsStore';
import { spacing } from '@/themes/tokens';

import { StringStepper } from './StringStepper';

interface TuningEditorProps {
  /** Its name is the text as typed. */
  draft: Tuning;
  onChange: (draft: Tuning) => void;
  onSave: (tuning: Tuning) => void;
  /** Absent for a tuning that was not saved before. */
  onDelete?: () => void;
  onCancel: () => void;
}

export function TuningEditor({ draft, onChange, onSave, onDelete, onCancel }: TuningEditorProps) {
  const { t } = useTranslation();
  const customTunings = useTuningsStore((state) => state.value.customTunings);
  const [nameError, setNameError] = useState<TuningNameError | null>(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const savedTuning = customTunings.find(({ id }) => id === draft.id);
  const stringMidis = draft.notes.map(convertNoteToMidi);

  function handleNameChange(name: string): void {
    setNameError(null);
    onChange({ ...draft, name });
  }

  function handleStringChange(changedIndex: number, midi: number): void {
    const notes = draft.notes.map((note, stringIndex) =>
      stringIndex === changedIndex ? convertMidiToNote(midi) : note,
    );
    onChange({ ...draft, notes });
  }

  function handleSave(): void {
    const otherTunings = [...NAMED_PRESET_TUNINGS, ...customTunings].filter(
      ({ id }) => id !== draft.id,
    );
    const result = parseTuningName(
      draft.name,
      otherTunings.map(({ name }) => name),
    );
    if ('error' in result) setNameError(result.error);
    else onSave({ ...draft, name: result.name });
  }

  function handleDelete(): void {
    playHaptic('warning');
    onDelete?.();
  }

  // The confirmation replaces the form, because iOS cannot present a sheet above another.
  if (savedTuning && isConfirmingDelete) {
    return (
      <>
        <Text color="secondaryText">
          {t('tuner.editor.deleteMessage', { name: savedTuning.name })}
        </Text>
        <Button variant="destructive" label={t('common.delete')} onPress={handleDelete} />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsConfirmingDelete(false)}
        />
      </>
    );
  }

  return (
    <>
      <TextField
        label={t('tuner.editor.name')}
        placeholder={t('tuner.editor.namePlaceholder')}
        value={draft.name}
        onChangeText={handleNameChange}
        errorText={
          nameError
            ? t(`tuner.editor.nameErrors.${nameError}`, { maxLength: MAX_TUNING_NAME_LENGTH })
            : undefined
        }
        autoCorrect={false}
        returnKeyType="done"
      />
      <View style={styles.section}>
        <Text variant="label">{t('tuner.editor.strings')}</Text>
        <View style={styles.steppers}>
          {stringMidis.map((midi, stringIndex) => (
            <StringStepper
              key={stringIndex}
              stringIndex={stringIndex}
              midi={midi}
              onChange={(nextMidi) => handleStringChange(stringIndex, nextMidi)}
            />
          ))}
        </View>
        {/* The hint reserves the height of the warning, so that the steppers do not move. */}
        {hasHighTension(stringMidis) ? (
          <Notice tone="warning" text={t('tuner.editor.highTension')} style={styles.footnote} />
        ) : (
          <Notice text={t('tuner.editor.stringsHint')} style={styles.footnote} />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
          style={styles.action}
        />
        <Button label={t('common.save')} onPress={handleSave} style={styles.action} />
      </View>
      {onDelete && (
        <Button
          variant="plain"
          isCompact
          icon={Trash2}
          label={t('tuner.editor.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.small },
  steppers: { flexDirection: 'row', gap: spacing.tiny },
  footnote: { minHeight: 62 },
  actions: { flexDirection: 'row', gap: spacing.small },
  action: { flex: 1 },
});
