import CRC32 from 'crc-32';
import fc from 'fast-check';

import {computeChecksum} from 'formatting/checksum';

test('gives the standard CRC-32 check value, signed', () => {
  expect(computeChecksum('123456789')).toBe(0xcbf43926 - 2 ** 32);
});

test('equals the checksum in released backups for JSON of any UTF-16 code units', () => {
  fc.assert(
    fc.property(fc.uint16Array({minLength: 100}), codeUnits => {
      const json = JSON.stringify(`🏐${String.fromCharCode(...codeUnits)}`);

      expect(computeChecksum(json)).toBe(CRC32.str(json));
    }),
  );
});
