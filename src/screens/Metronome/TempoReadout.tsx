import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TempoStepButton } from '@/components/TempoStepButton';
import { Text } from '@/components/ui/Text';
import { getTempoMarking, METRONOME_TEMPO_RANGE } from '@/lib/audio/tempo';

const STEP_BUTTON_SIZE = 56;
/** Three digits fit between the step buttons, and the screen fits a short phone. */
const MAX_FONT_SIZE = 120;
const FONT_SIZE_PER_WIDTH = 0.3;
const FONT_SIZE_PER_HEIGHT = 0.14;

interface TempoReadoutProps {
  bpm: number;
  /** In 6/8 the tempo counts dotted quarters. */
  isCompound: boolean;
  onChange: (bpm: number) => void;
}

export function TempoReadout({ bpm, isCompound, onChange }: TempoReadoutProps) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fontSize = Math.floor(
    Math.min(MAX_FONT_SIZE, width * FONT_SIZE_PER_WIDTH, height * FONT_SIZE_PER_HEIGHT),
  );
  const stepProps = { bpm, onChange, range: METRONOME_TEMPO_RANGE, size: STEP_BUTTON_SIZE };

  return (
    <View>
      <View style={styles.row}>
        <TempoStepButton direction="slower" {...stepProps} />
        <Text
          variant="pageTitle"
          isCentered
          isTabular
          allowFontScaling={false}
          aria-label={t('metronome.tempo.value', { bpm })}
          style={[
            styles.value,
            { fontSize, lineHeight: Math.round(fontSize * 1.15), letterSpacing: -0.04 * fontSize },
          ]}
        >
          {bpm}
        </Text>
        <TempoStepButton direction="faster" {...stepProps} />
      </View>
      <Text color="secondaryText" isCentered>
        {isCompound
          ? t('metronome.compoundTempoCaption')
          : t('metronome.tempoCaption', {
              marking: t(`metronome.markings.${getTempoMarking(bpm)}`),
            })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
