import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { movementById, movements, type Movement } from '@workout-timer/catalog';
import { loadPainter } from '../drawing/painter';
import { FPS } from './motion';
import { clips } from './poses';
import { HEIGHT, picturesOf, WIDTH } from './scene';

const folder = join(__dirname, '../../apps/mobile/assets/clips');

function encode(frames: Uint8Array[], file: string) {
  const options = [
    '-y -loglevel error',
    `-f rawvideo -pixel_format rgba -video_size ${WIDTH}x${HEIGHT} -framerate ${FPS} -i -`,
    // Players guess at untagged colours, each in its own way.
    '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1',
    '-c:v libx264 -preset slow -tune animation -crf 30 -pix_fmt yuv420p -profile:v high -level 3.1',
    // One thread and no version stamp give the same bytes for the same poses.
    '-threads 1 -fflags +bitexact -movflags +faststart',
  ];
  execFileSync('ffmpeg', [...options.join(' ').split(' '), file], { input: Buffer.concat(frames) });
}

/** Metro bundles only the files that the source names one by one. */
function writeIndex() {
  const lines = [
    '// Written by `npm run clips`.',
    'export const clipFiles: Record<string, number> = {',
    ...movements.map(({ clip }) => `  '${clip}': require('./${clip}'),`),
    '};\n',
  ];
  writeFileSync(join(folder, 'index.ts'), lines.join('\n'));
}

function movementNamed(id: string): Movement {
  const movement = movementById(id);
  if (!movement) throw new Error(`There is no movement with the id "${id}".`);
  return movement;
}

async function drawClips(ids: string[]) {
  const chosen = ids.length > 0 ? ids.map(movementNamed) : movements;
  const painter = await loadPainter();
  mkdirSync(folder, { recursive: true });
  for (const movement of chosen) {
    const clip = clips[movement.id];
    if (!clip) throw new Error(`"${movement.id}" has no poses in scripts/clips/poses.`);
    const file = join(folder, movement.clip);
    encode(picturesOf(clip).map(painter.rgba), file);
    console.log(`${movement.clip}  ${Math.round(statSync(file).size / 1000)} KB`);
  }
  writeIndex();
}

drawClips(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
