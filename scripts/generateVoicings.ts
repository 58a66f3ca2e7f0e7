import { writeFileSync } from 'node:fs';

import { buildChordRecords } from './voicings/buildChordRecords';

const OUTPUT_PATH = 'packages/core/src/music/data/voicings.json';

const records = buildChordRecords();
writeFileSync(OUTPUT_PATH, `${JSON.stringify(records, null, 2)}\n`);
console.log(`Wrote ${records.length} chords to ${OUTPUT_PATH}`);
