import type {Position} from 'geojson';

export function getLastPosition(line: Position[]): Position {
  return line[line.length - 1];
}

export function isClosed(line: Position[]): boolean {
  return String(line[0]) === String(getLastPosition(line));
}

/** Joins lines where one ends at the start of another, keeping their direction. */
export function joinLines(lines: Position[][]): Position[][] {
  const linesByStart = new Map(lines.map(line => [String(line[0]), line]));
  const ends = new Set(lines.map(line => String(getLastPosition(line))));
  const heads = lines.filter(line => !ends.has(String(line[0])));
  const remaining = new Set(lines);
  const joinedLines: Position[][] = [];

  // Whatever remains after the heads is a ring or a branch.
  for (const first of [...heads, ...lines]) {
    const parts: Position[][] = [];
    let line: Position[] | undefined = first;
    while (line && remaining.delete(line)) {
      parts.push(parts.length === 0 ? line : line.slice(1));
      line = linesByStart.get(String(getLastPosition(line)));
    }
    if (parts.length > 0) {
      joinedLines.push(parts.flat());
    }
  }
  return joinedLines;
}
