import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

import { Chip } from '../Chip';
import { PickerButton } from '../PickerButton';
import { Sheet } from '../Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PickerProps<Value> {
  caption: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  columnCount?: number;
}

/** A picker button and its sheet. The sheet stays open, so the screen above previews each choice. */
export function Picker<Value extends string | number | null>({
  caption,
  options,
  value,
  onChange,
  columnCount = 2,
}: PickerProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  return (
    <>
      <PickerButton caption={caption} value={selectedLabel} onPress={() => setIsOpen(true)} />
      <Sheet title={caption} isOpen={isOpen} onClose={() => setIsOpen(false)} isPreviewing>
        <View style={styles.grid}>
          {options.map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
              style={[styles.cell, { width: `${100 / columnCount}%` }]}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.tiny },
  cell: { padding: spacing.tiny },
});
