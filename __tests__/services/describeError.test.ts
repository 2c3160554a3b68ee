import {MAX_FRAMES} from '../../models/telemetry';
import {describeError} from '../../services/telemetry/describeError';

const withStack = (stack: string) => Object.assign(new TypeError('x'), {stack});

test.each([
  [
    '    at save (address at index.android.bundle:1:8123)',
    'save index.android.bundle:1:8123',
  ],
  [
    '    at save (/var/Application/0A-1B/App.app/main.jsbundle:1:77)',
    'save main.jsbundle:1:77',
  ],
  [
    '    at save (http://10.0.0.2:8081/index.bundle//&platform=ios:12:3)',
    'save index.bundle:12:3',
  ],
  [
    '    at async Queue.run (https://example.com/js/index-9f.js?t=1:4:56)',
    'Queue.run index-9f.js:4:56',
  ],
  ['    at https://example.com/js/index-9f.js:4:56', '? index-9f.js:4:56'],
  ['save@https://example.com/js/index-9f.js:4:56', 'save index-9f.js:4:56'],
])('reads the frame %s', (line, frame) => {
  expect(describeError(withStack(`TypeError: x\n${line}`))).toEqual({
    errorName: 'TypeError',
    frames: [frame],
  });
});

test('nothing from a message gets through, even where it looks like a frame', () => {
  const error = new Error(
    'Bearer abcSECRET at 44.4604,-110.8281\n    at SECRET (SECRET.js:44:110)',
  );
  const {frames} = describeError(error);
  expect(frames[0]).toContain('describeError.test.ts');
  expect(JSON.stringify(frames)).not.toMatch(/SECRET|44\.46/);
});

test('a thrown value or a made-up name is not passed on', () => {
  expect(describeError('A bison by Daisy')).toEqual({
    errorName: 'NonError',
    frames: [],
  });
  const renamed = Object.assign(new Error(), {name: 'a@example.com'});
  expect(describeError(renamed).errorName).toBe('Error');
});

test('a runaway stack is cut', () => {
  const stack = '    at loop (app.js:1:1)\n'.repeat(1000);
  expect(describeError(withStack(stack)).frames).toHaveLength(MAX_FRAMES);
});
