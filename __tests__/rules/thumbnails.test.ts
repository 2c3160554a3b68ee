import {thumbnailOf} from '../../rules/thumbnails';

const VIDEO = 'https://img.youtube.com/vi/abc_def-123/mqdefault.jpg';
const PHOTO = 'https://live.staticflickr.com/65535/1_ab_c.jpg';

it.each([
  ['https://www.youtube.com/watch?t=5&v=abc_def-123', VIDEO],
  ['https://youtu.be/abc_def-123?t=5', VIDEO],
  ['https://m.youtube.com/shorts/abc_def-123', VIDEO],
  ['https://imgur.com/aB3dE6g', 'https://i.imgur.com/aB3dE6gm.jpg'],
  ['https://i.imgur.com/aB3dE6g.png', 'https://i.imgur.com/aB3dE6gm.jpg'],
  [PHOTO, PHOTO],
])('%s has a thumbnail on its own provider', (link, thumbnail) => {
  expect(thumbnailOf(link)).toBe(thumbnail);
});

it.each([
  'https://www.youtube.com/watch?v=../../other',
  'https://www.youtube.com/@channel',
  'https://vimeo.com/1234567',
  'https://imgur.com/a/aB3dE6g',
  'https://flic.kr/p/abc',
  'http://youtu.be/abc_def-123',
  'https://staticflickr.com.example.com/a.jpg',
])('%s has none', link => {
  expect(thumbnailOf(link)).toBeNull();
});
