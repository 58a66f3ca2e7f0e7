import { acknowledgements } from './acknowledgements';
import { chat } from './chat';
import { chords } from './chords';
import { circle } from './circle';
import { common } from './common';
import { conversations } from './conversations';
import { diagrams } from './diagrams';
import { earTraining } from './earTraining';
import { errors } from './errors';
import { handsFree } from './handsFree';
import { identifier } from './identifier';
import { memory } from './memory';
import { metronome } from './metronome';
import { microphone } from './microphone';
import { noteMap } from './noteMap';
import { paywall } from './paywall';
import { playAlong } from './playAlong';
import { progressions } from './progressions';
import { scales } from './scales';
import { settings } from './settings';
import { shapes } from './shapes';
import { signIn } from './signIn';
import { tools } from './tools';
import { topUp } from './topUp';
import { tuner } from './tuner';
import { voice } from './voice';

export const en = {
  acknowledgements,
  chat,
  chords,
  circle,
  common,
  conversations,
  diagrams,
  earTraining,
  errors,
  handsFree,
  identifier,
  memory,
  metronome,
  microphone,
  noteMap,
  paywall,
  playAlong,
  progressions,
  scales,
  settings,
  shapes,
  signIn,
  tools,
  topUp,
  tuner,
  voice,
};
