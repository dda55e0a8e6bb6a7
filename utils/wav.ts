const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;

/** Encodes mono 16-bit samples as a RIFF WAV file. */
export function encodeWav(chunks: readonly Int16Array[], sampleRate: number): Uint8Array {
  const dataBytes = chunks.reduce((total, chunk) => total + chunk.byteLength, 0);
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true);
  header.setUint16(20, PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, dataBytes, true);

  const samples = new Int16Array(bytes.buffer, HEADER_BYTES);
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
