import type { DiagramSpec, DiagramType } from '@fretside/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Exercise } from '@/lib/earTraining/levels';

/** A tool opens on its defaults, or on the diagram of a tutor card. */
type ToolParams<Type extends DiagramType> =
  | { spec: Extract<DiagramSpec, { type: Type }> }
  | undefined;

export type TabParamList = {
  Tutor: undefined;
  Tools: undefined;
  Progressions: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  Paywall: undefined;
  Conversations: undefined;
  HandsFree: undefined;
  Memory: undefined;
  Acknowledgements: undefined;
  Tuner: undefined;
  Metronome: undefined;
  Chords: undefined;
  /** `preferFlats` keeps the spelling of the list that the chord was opened from. */
  ChordDetail: { voicingId: string; preferFlats?: boolean };
  Scales: ToolParams<'scale'>;
  Shapes: ToolParams<'caged' | 'power_chord' | 'triad'>;
  Identifier: undefined;
  Circle: ToolParams<'circle_of_fifths'>;
  NoteMap: ToolParams<'note_map'>;
  EarTraining: undefined;
  EarRound: Exercise;
  /** `root`, an ASCII note name, transposes the progression. */
  PlayAlong: { progressionId: string; root?: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
