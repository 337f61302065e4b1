/** The server counts lengths in code points; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
