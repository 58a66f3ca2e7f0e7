import type { ResolvedDiagram } from '@fretside/core';

import { getKeyName } from '@/locales/diagramText';
import type { chat } from '@/locales/en/chat';
import { i18n } from '@/locales/i18n';

interface FollowUp {
  label: string;
  question: string;
}

function createFollowUp(id: keyof typeof chat.followUps, name = ''): FollowUp {
  return {
    label: i18n.t(`chat.followUps.${id}.label`),
    question: i18n.t(`chat.followUps.${id}.question`, { name }),
  };
}

/** Returns the questions that a learner is likely to ask after seeing this card. */
export function listFollowUps(diagram: ResolvedDiagram): FollowUp[] {
  switch (diagram.type) {
    case 'chord_voicing':
    case 'caged': {
      const { name, rootName, quality } = diagram;
      const isEasy = diagram.type === 'chord_voicing' && diagram.voicing.difficulty === 'beginner';
      const isTriad = quality === 'major' || quality === 'minor';
      return [
        ...(isEasy ? [] : [createFollowUp('easierShape', name)]),
        ...(isTriad ? [createFollowUp('triads', getKeyName(rootName, quality))] : []),
        createFollowUp('otherShapes', name),
      ];
    }
    case 'triad':
      return [
        createFollowUp('otherStrings', diagram.name),
        createFollowUp('fullChord', diagram.name),
      ];
    case 'power_chord':
      return [createFollowUp('fullChord', diagram.rootName), createFollowUp('strum')];
    case 'scale': {
      const mode = diagram.degrees.includes('♭3') ? 'minor' : 'major';
      return [
        createFollowUp(diagram.position === null ? 'firstPosition' : 'nextPosition'),
        createFollowUp('progression', getKeyName(diagram.rootName, mode)),
      ];
    }
    case 'note_map':
      return diagram.noteNames.slice(0, 1).map((name) => createFollowUp('majorScale', name));
    case 'progression': {
      const mode = diagram.mode === 'minor' || diagram.mode === 'dorian' ? 'minor' : 'major';
      const keyName = getKeyName(diagram.tonicName, mode);
      return [createFollowUp('solo', keyName), createFollowUp('keyChords', keyName)];
    }
    case 'strum':
      return [createFollowUp('easierStrum'), createFollowUp('harderStrum')];
    case 'circle_of_fifths': {
      const keyName = getKeyName(diagram.tonicName, diagram.mode);
      return [createFollowUp('progression', keyName), createFollowUp('solo', keyName)];
    }
    case 'shape':
      return [];
  }
}
