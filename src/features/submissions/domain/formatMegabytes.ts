/** 8_600_000 → "8.2". A megabyte is 2^20 bytes, as in the server's size limit. */
export function formatMegabytes(sizeBytes: number): string {
  return (sizeBytes / 2 ** 20).toFixed(1);
}
