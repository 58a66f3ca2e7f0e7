import { AppError } from '@fretside/core';
import fc from 'fast-check';

import { createWavFile, toAudioRef } from '../../../../test/support/serverTutor';
import { toPlainText, truncateText } from '../plainText';
import { cleanTranscript, parseRecording } from '../recording';
import { matchVoiceCommand } from '../voiceCommands';

describe('toPlainText', () => {
  it.each([
    ['**Try** _this_ `now`', 'Try this now'],
    ['# Title\n\n- One\n2. Two', 'Title\nOne\nTwo'],
    ['See [the lesson](https://example.com) ![x](y.png)', 'See the lesson'],
    ['<b>Bold</b><script>alert(1)</script>', 'Bold'],
    ['<think>Frets are 3 5 5</think>Strum.', 'Strum.'],
    ['Nice 🎸 fr\u200Bet', 'Nice fret'],
    ['Shape:\n| E | A |\n|---|---|\n| 3 | 2 |', 'Shape:'],
    ['F# and B♭, D-DU-UDU, 3 < 4', 'F# and B♭, D-DU-UDU, 3 < 4'],
  ])('reduces %j to %j', (modelOutput, expectedText) => {
    expect(toPlainText(modelOutput)).toBe(expectedText);
  });
});

it('truncateText keeps to the limit and splits no character', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom('a', ' ', '🎸', '.') }),
      fc.integer({ min: 2, max: 9 }),
      (text, limit) => {
        const result = truncateText(text, limit);
        return result.length <= limit && result.isWellFormed();
      },
    ),
    { seed: 1 },
  );
});

describe('matchVoiceCommand', () => {
  it.each([
    ['Say that again.', 'repeat_answer'],
    ['Sorry, could you repeat that?', 'repeat_answer'],
    ['Play it!', 'play'],
    ['Okay, play it again please', 'play'],
    ['Play it slower', 'play_slower'],
    ['Next shape.', 'next_shape'],
    ['Show me the previous shape', 'previous_shape'],
    ['Talk me through it', 'talk_through'],
    ['Stop listening.', 'stop_listening'],
  ])('reads "%s" as %s', (transcript, expectedCommand) => {
    expect(matchVoiceCommand(transcript)).toBe(expectedCommand);
  });

  it.each([
    'How do I play it?',
    'Play it in minor',
    'What is the next shape in CAGED?',
    'Next position',
    'Thanks',
  ])('leaves "%s" to the tutor', (transcript) => {
    expect(matchVoiceCommand(transcript)).toBeNull();
  });
});

describe('cleanTranscript', () => {
  it.each([
    [' "Show me C." \n', 'Show me C.'],
    ['[music] Show me C', 'Show me C'],
    ['(guitar strumming)', ''],
    ['♪ … ♪', ''],
  ])('turns %j into %j', (transcript, expectedText) => {
    expect(cleanTranscript(transcript)).toBe(expectedText);
  });
});

describe('parseRecording', () => {
  function createPatchedFile(offset, value) {
    const wavFile = createWavFile();
    wavFile.writeUInt16LE(value, offset);
    return wavFile;
  }

  it('accepts exactly 60 seconds', () => {
    expect(parseRecording(toAudioRef(createWavFile(60))).durationSeconds).toBe(60);
  });

  it('skips a metadata chunk of odd size', () => {
    const wavFile = createWavFile();
    const chunk = Buffer.from('LIST\x01\0\0\0a\0', 'latin1');
    const extendedFile = Buffer.concat([wavFile.subarray(0, 36), chunk, wavFile.subarray(36)]);
    expect(parseRecording(toAudioRef(extendedFile)).durationSeconds).toBe(1);
  });

  it.each([
    ['another sample rate', toAudioRef(createWavFile(1, 8000))],
    ['two channels', toAudioRef(createPatchedFile(22, 2))],
    ['float samples', toAudioRef(createPatchedFile(20, 3))],
    ['a truncated file', toAudioRef(createWavFile().subarray(0, 500))],
    [
      'a second data chunk',
      toAudioRef(Buffer.concat([createWavFile(), createWavFile().subarray(36)])),
    ],
    ['invalid base64', `${toAudioRef(createWavFile())}!!!!`],
    ['no bytes', toAudioRef(Buffer.alloc(0))],
  ])('refuses %s', (_, audioRef) => {
    expect(() => parseRecording(audioRef)).toThrow(
      expect.objectContaining({ code: 'audio_invalid' }),
    );
  });

  it('throws only AppError for a damaged header', () => {
    fc.assert(
      fc.property(fc.nat(42), fc.nat(0xffff), (offset, value) => {
        try {
          return parseRecording(toAudioRef(createPatchedFile(offset, value))).durationSeconds <= 1;
        } catch (error) {
          return error instanceof AppError;
        }
      }),
      { seed: 1 },
    );
  });
});
