import CRC32 from 'crc-32';

/** Hermes has this class, and React Native's types omit it. */
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** The signed CRC-32 of `text` in UTF-8. With no JIT, `CRC32.buf` is twice as fast as `CRC32.str`. */
export function computeChecksum(text: string): number {
  return CRC32.buf(new TextEncoder().encode(text));
}
