import { generateSessionCode } from '../../protocol/sessionCode';

function generateFromBytes(bytes) {
  return generateSessionCode(byteCount =>
    Uint8Array.from(bytes.splice(0, byteCount)),
  );
}

test('bytes map onto the alphabet', () => {
  expect(generateFromBytes([0, 1, 30, 31, 8, 247])).toBe('AB9AJ9');
});

test('bytes that would bias the result are discarded', () => {
  expect(generateFromBytes([248, 255, 1, 1, 1, 1, 2, 2])).toBe('BBBBCC');
});

test('ZZZZZZ is never issued', () => {
  expect(generateFromBytes([...Array(6).fill(22), ...Array(6).fill(0)])).toBe(
    'AAAAAA',
  );
});
