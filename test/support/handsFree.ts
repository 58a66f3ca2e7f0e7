import { listChordVoicings, resolveDiagram, resolveVoicing } from '@fretside/core';

import type { Exchange } from '@/lib/handsFree/types';

export const CHORD_EXCHANGE: Exchange = {
  question: 'Where else can I play C?',
  answerText: 'Here are three shapes.',
  speechText: 'Here are three C shapes.',
  cards: listChordVoicings({ root: 0, quality: 'major', slashBass: null })
    .slice(0, 3)
    .map((voicing) => resolveVoicing(voicing)),
};

export const SCALE_EXCHANGE: Exchange = {
  ...CHORD_EXCHANGE,
  cards: [resolveDiagram({ type: 'scale', params: { root: 'A', scale: 'blues' } })],
};

export const CARDLESS_EXCHANGE: Exchange = { ...CHORD_EXCHANGE, cards: [] };
