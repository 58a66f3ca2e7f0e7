import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/Picker';

import { CaptionedGroup } from './layout';

interface ChoiceChipsProps<Value> {
  caption: string;
  options: readonly (Option<Value> & { spokenLabel?: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A few choices that share the width of the page. */
export function ChoiceChips<Value>({ caption, options, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <CaptionedGroup caption={caption}>
      <View style={styles.row}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            spokenLabel={option.spokenLabel}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </View>
    </CaptionedGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  chip: { flexGrow: 1 },
});
