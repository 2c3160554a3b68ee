// Draws the demo's webcam stream into public/demo-stream/. Needs ffmpeg with librsvg and libx264.
import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const OUTPUT = 'public/demo-stream';
const FRAME_RATE = 12;
const FRAME_COUNT = 8 * FRAME_RATE;
const VENT = {x: 320, y: 284};
const PUFF_COUNT = 70;

/** Scattered from -1 to 1, and the same on every run. */
const scatter = (seed: number): number => Math.sin(seed * seed);

/** `phase` runs from 0 to 1, and the last frame leads back into the first. */
function plume(phase: number): string {
  const height = 30 + 205 * Math.sin(Math.PI * phase) ** 0.8;
  return Array.from({length: PUFF_COUNT}, (_, puff) => {
    const rise = (puff / PUFF_COUNT + 3 * phase) % 1;
    const spread = rise * height;
    const x = VENT.x + spread * (0.1 * scatter(puff) + 0.12 * rise ** 2);
    return `<circle cx="${x}" cy="${VENT.y - spread}" r="${6 + spread * 0.11}" fill="#fff" opacity="${0.75 * (1 - rise ** 3)}"/>`;
  }).join('');
}

const trees = Array.from({length: 44}, (_, tree) => {
  const height = 30 + 9 * scatter(tree);
  return `<path d="M${tree * 15 - 10} 272l10 ${-height}l10 ${height}z" fill="#28553f"/>`;
}).join('');

const frame = (phase: number): string => `
<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">
  <rect width="640" height="360" fill="#5fb4e6"/>
  <path d="M0 222Q110 170 250 214T640 190V280H0z" fill="#4f8583"/>
  ${trees}
  <rect y="270" width="640" height="90" fill="#cfc3a8"/>
  ${plume(phase)}
  <path d="M150 322Q280 304 304 282h32Q360 304 490 322Q320 338 150 322z" fill="#ece4d2"/>
  <rect x="14" y="14" width="250" height="34" rx="6" fill="#06283a"/>
  <text x="139" y="37" text-anchor="middle" font-family="sans-serif" font-size="17" font-weight="bold" fill="#fff">Demo drawing, not live</text>
</svg>`;

const frames = mkdtempSync(join(tmpdir(), 'demo-stream-'));
for (let index = 0; index < FRAME_COUNT; index++) {
  writeFileSync(
    join(frames, `${index}.svg`),
    frame(index / FRAME_COUNT).trim(),
  );
}
mkdirSync(OUTPUT, {recursive: true});
execFileSync('ffmpeg', [
  ...['-y', '-loglevel', 'error', '-framerate', `${FRAME_RATE}`],
  ...['-i', join(frames, '%d.svg'), '-pix_fmt', 'yuv420p'],
  ...['-c:v', 'libx264', '-preset', 'veryslow', '-crf', '31'],
  ...['-g', `${FRAME_COUNT / 2}`, '-hls_time', '4'],
  ...['-hls_playlist_type', 'vod', '-hls_segment_type', 'fmp4'],
  join(OUTPUT, 'index.m3u8'),
]);
rmSync(frames, {recursive: true});
