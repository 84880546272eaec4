// Synthesizes the sound effects in assets/sounds.
import sum from 'lodash/sum';
import { writeFileSync } from 'node:fs';

import { encodeWav } from '@/lib/audio/encodeWav';
import type { SoundEffect } from '@/services/sound';

const SAMPLE_RATE_HZ = 22_050;

interface Arpeggio {
  frequenciesHz: number[];
  noteIntervalSeconds: number;
  noteDurationSeconds: number;
  attackSeconds: number;
  /** The amplitude of the fundamental, then of each overtone. */
  harmonicAmplitudes: number[];
}

const CHIME_TIMBRE = { attackSeconds: 0.008, harmonicAmplitudes: [0.3, 0.06, 0.015] };

const ARPEGGIOS: Record<SoundEffect, Arpeggio> = {
  correct: {
    ...CHIME_TIMBRE,
    frequenciesHz: [659.26, 880],
    noteIntervalSeconds: 0.09,
    noteDurationSeconds: 0.4,
  },
  // One quiet, low note: some students repeat an error to hear a lively sound. Phone speakers
  // reproduce little below 250 Hz.
  incorrect: {
    frequenciesHz: [293.66],
    noteIntervalSeconds: 0,
    noteDurationSeconds: 0.28,
    attackSeconds: 0.03,
    harmonicAmplitudes: [0.24, 0.03],
  },
  complete: {
    ...CHIME_TIMBRE,
    frequenciesHz: [523.25, 659.26, 783.99, 1046.5],
    noteIntervalSeconds: 0.12,
    noteDurationSeconds: 0.7,
  },
};

function calculateNoteSample(arpeggio: Arpeggio, frequencyHz: number, timeSeconds: number): number {
  const { attackSeconds, noteDurationSeconds, harmonicAmplitudes } = arpeggio;
  if (timeSeconds < 0 || timeSeconds > noteDurationSeconds) return 0;
  const attackGain = Math.min(1, timeSeconds / attackSeconds);
  const decayGain = (1 - timeSeconds / noteDurationSeconds) ** 3;
  const phase = 2 * Math.PI * frequencyHz * timeSeconds;
  const harmonics = harmonicAmplitudes.map(
    (amplitude, index) => amplitude * Math.sin(phase * (index + 1)),
  );
  return attackGain * decayGain * sum(harmonics);
}

function synthesizeArpeggio(arpeggio: Arpeggio): Float32Array {
  const { frequenciesHz, noteIntervalSeconds, noteDurationSeconds } = arpeggio;
  const durationSeconds = (frequenciesHz.length - 1) * noteIntervalSeconds + noteDurationSeconds;
  return new Float32Array(Math.ceil(durationSeconds * SAMPLE_RATE_HZ)).map((_, sampleIndex) => {
    const timeSeconds = sampleIndex / SAMPLE_RATE_HZ;
    return sum(
      frequenciesHz.map((frequencyHz, noteIndex) =>
        calculateNoteSample(arpeggio, frequencyHz, timeSeconds - noteIndex * noteIntervalSeconds),
      ),
    );
  });
}

for (const [effect, arpeggio] of Object.entries(ARPEGGIOS)) {
  const wavBytes = encodeWav(synthesizeArpeggio(arpeggio), SAMPLE_RATE_HZ);
  writeFileSync(`assets/sounds/${effect}.wav`, wavBytes);
}
