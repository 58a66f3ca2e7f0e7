import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { convertNoteToMidi, MAX_CUSTOM_TUNING_COUNT, type Tuning } from '@/lib/tuner/tunings';
import { NAMED_PRESET_TUNINGS, useSelectedTuning, useTuningsStore } from '@/stores/tuningsStore';
import { radii, spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { useNoteLabels } from './useNoteLabels';

interface TuningListProps {
  onSelect: (tuning: Tuning) => void;
  onEdit: (tuning: Tuning) => void;
  onCreate: () => void;
}

export function TuningList({ onSelect, onEdit, onCreate }: TuningListProps) {
  const { t } = useTranslation();
  const customTunings = useTuningsStore((state) => state.value.customTunings);

  return (
    <>
      <View role="radiogroup">
        {NAMED_PRESET_TUNINGS.map((tuning) => (
          <TuningRow key={tuning.id} tuning={tuning} onSelect={onSelect} />
        ))}
        {customTunings.length > 0 && (
          <Text variant="label" color="secondaryText" role="heading" style={styles.heading}>
            {t('tuner.customTunings')}
          </Text>
        )}
        {customTunings.map((tuning) => (
          <View key={tuning.id} style={styles.customRow}>
            <TuningRow tuning={tuning} onSelect={onSelect} />
            <IconButton
              variant="plain"
              icon={Pencil}
              label={t('tuner.editTuning', { name: tuning.name })}
              onPress={() => onEdit(tuning)}
            />
          </View>
        ))}
      </View>
      {customTunings.length < MAX_CUSTOM_TUNING_COUNT ? (
        <Button variant="secondary" icon={Plus} label={t('tuner.newTuning')} onPress={onCreate} />
      ) : (
        <Notice text={t('tuner.tuningLimit', { count: MAX_CUSTOM_TUNING_COUNT })} />
      )}
    </>
  );
}

function TuningRow({ tuning, onSelect }: { tuning: Tuning } & Pick<TuningListProps, 'onSelect'>) {
  const { colors } = useTheme();
  const { formatName } = useNoteLabels();
  const isSelected = useSelectedTuning().id === tuning.id;
  const noteNames = tuning.notes.map((note) => formatName(convertNoteToMidi(note))).join('  ');

  return (
    <Touchable
      role="radio"
      label={tuning.name}
      accessibilityHint={noteNames}
      aria-checked={isSelected}
      onPress={() => onSelect(tuning)}
      style={[styles.row, isSelected && { backgroundColor: colors.fill }]}
    >
      <View style={styles.texts}>
        <Text variant="bodyStrong">{tuning.name}</Text>
        <Text variant="callout" color="secondaryText">
          {noteNames}
        </Text>
      </View>
      {isSelected && <Check size={20} strokeWidth={2.5} color={colors.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { padding: spacing.card, paddingBottom: spacing.tiny },
  customRow: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.small,
    borderRadius: radii.field,
  },
  texts: { flex: 1 },
});
