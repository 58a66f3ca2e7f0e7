import type { TextColor } from '@/components/ui/Text';
import type { TuningStatus } from '@/lib/tuner/reading';
import { accentColors } from '@/themes/tokens';

export const STATUS_COLORS: Record<TuningStatus, { fill: string; text: TextColor }> = {
  flat: { fill: accentColors.warning, text: 'warningText' },
  inTune: { fill: accentColors.success, text: 'successText' },
  sharp: { fill: accentColors.warning, text: 'warningText' },
  farSharp: { fill: accentColors.danger, text: 'dangerText' },
};
