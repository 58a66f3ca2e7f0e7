import type { VoiceCommand } from '@fretside/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import type { Exchange } from '@/lib/handsFree/types';
import { spacing } from '@/themes/tokens';

import { listUsableCommands } from './commands';

interface CommandChipsProps {
  exchange: Exchange;
  cardIndex: number;
  isDisabled: boolean;
  onCommand: (command: VoiceCommand) => void;
}

/** Teaches the phrases. A tap does the same as saying one. */
export function CommandChips({ exchange, cardIndex, isDisabled, onCommand }: CommandChipsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.fullWidth}>
      <ChipRow>
        <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.5}>
          {t('handsFree.say')}
        </Text>
        {listUsableCommands(exchange, cardIndex).map((command) => {
          const text = t(`handsFree.commands.${command}`);
          return (
            <Chip
              key={command}
              variant="outline"
              label={t('handsFree.question', { text })}
              spokenLabel={text}
              isDisabled={isDisabled}
              onPress={() => onCommand(command)}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.gutter },
});
