import { readFileSync } from 'node:fs';

type DemoMediaName = 'fire-risks.mp4' | 'extinguisher.mp4' | 'hand-washing.mp4' | 'alarm.m4a';

/** The path is relative to the repository's root, where the seed and the tests run. */
export function readDemoMedia(name: DemoMediaName): Blob {
  return new Blob([readFileSync(`dev/seed/media/${name}`)], {
    type: name.endsWith('.m4a') ? 'audio/mp4' : 'video/mp4',
  });
}
