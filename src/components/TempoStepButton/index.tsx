import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { clampBpm, type TempoRange } from '@/lib/audio/tempo';
import { playHaptic } from '@/services/haptics';
import { radii, sizes } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

const HOLD_DELAY_MS = 350;
const HOLD_INTERVAL_MS = 200;
const HOLD_STEP_BPM = 5;

const DIRECTIONS = {
  slower: { icon: Minus, sign: -1 },
  faster: { icon: Plus, sign: 1 },
};

interface TempoStepButtonProps {
  direction: keyof typeof DIRECTIONS;
  bpm: number;
  range: TempoRange;
  onChange: (bpm: number) => void;
  size?: number;
}

/** A press changes the tempo by 1. Holding it steps through the multiples of 5. */
export function TempoStepButton({
  direction,
  bpm,
  range,
  onChange,
  size = sizes.touchTarget,
}: TempoStepButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isHeld, setIsHeld] = useState(false);
  const { icon: Icon, sign } = DIRECTIONS[direction];
  const limitBpm = sign > 0 ? range.maxBpm : range.minBpm;

  function stepToMultiple(stepBpm: number): void {
    const nextBpm = clampBpm(sign * (Math.floor((sign * bpm) / stepBpm) + 1) * stepBpm, range);
    // The button is disabled at the limit, and may then never report its release.
    if (nextBpm === limitBpm) setIsHeld(false);
    playHaptic('selection');
    onChange(nextBpm);
  }

  const repeatStep = useEffectEvent(() => stepToMultiple(HOLD_STEP_BPM));
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), HOLD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      label={t(`metronome.tempo.${direction}`)}
      disabled={bpm === limitBpm}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => stepToMultiple(1)}
      onLongPress={() => {
        setIsHeld(true);
        stepToMultiple(HOLD_STEP_BPM);
      }}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, { width: size, height: size, backgroundColor: colors.fill }]}
    >
      <Icon size={Math.round(size * 0.45)} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
