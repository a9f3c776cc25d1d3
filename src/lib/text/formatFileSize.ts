/** Formats in decimal units, as phones do, with a minimum of 1 MB. */
export function formatFileSize(byteCount: number): string {
  const megabytes = Math.max(1, Math.round(byteCount / 1_000_000));
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}
