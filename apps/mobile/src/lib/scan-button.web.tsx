/** A browser needs no scanner: the phone's own camera opens a scanned address in it. */
export function ScanButton(): null {
  return null;
}
