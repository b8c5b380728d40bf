type Atom = string | number | boolean | null;

/** JSON data in which each list of keys and each repeated value is stored once. */
export interface Packed {
  /** Every distinct key and value, in order of first use. */
  atoms: Atom[];
  /** The numbers that say how to put them together, as text. */
  codes: string;
}

const NEXT_ATOM = 0;
/** Then the length and the items. */
const ARRAY = 1;
/** Then an array of keys, and a value for each. */
const NEW_SHAPE = 2;
/** Then which earlier list of keys, and a value for each. */
const KNOWN_SHAPE = 3;
/** A code from here up repeats an atom. */
const FIRST_ATOM = 4;

// A number's last digit is a character from "#" to "[" and the others are from "]" to "~". JSON escapes
// none of these, and no separator is needed.
const LAST_DIGIT = 35;
const LAST_BASE = 57;
const LEADING_DIGIT = 93;
const LEADING_BASE = 34;

function digitsOf(number: number): string {
  let digits = String.fromCharCode(LAST_DIGIT + (number % LAST_BASE));
  for (let rest = Math.floor(number / LAST_BASE); rest; rest = Math.floor(rest / LEADING_BASE)) {
    digits = String.fromCharCode(LEADING_DIGIT + (rest % LEADING_BASE)) + digits;
  }
  return digits;
}

export function pack(data: unknown): Packed {
  const atoms = new Map<Atom, number>();
  /** By their first key. */
  const shapes = new Map<string | undefined, { keys: string[]; index: number }[]>();
  let shapeCount = 0;
  const codes: number[] = [];

  function writeShape(keys: string[]) {
    const alike = shapes.get(keys[0]) ?? [];
    const known = alike.find(
      (it) => it.keys.length === keys.length && it.keys.every((key, at) => key === keys[at]),
    );
    if (known) return void codes.push(KNOWN_SHAPE, known.index);
    shapes.set(keys[0], [...alike, { keys, index: shapeCount++ }]);
    codes.push(NEW_SHAPE);
    write(keys);
  }

  function write(value: unknown) {
    if (Array.isArray(value)) {
      codes.push(ARRAY, value.length);
      value.forEach(write);
    } else if (typeof value === 'object' && value !== null) {
      const record = value as Record<string, unknown>;
      const keys = Object.keys(record).filter((key) => record[key] !== undefined);
      writeShape(keys);
      for (const key of keys) write(record[key]);
    } else {
      const index = atoms.get(value as Atom);
      if (index === undefined) atoms.set(value as Atom, atoms.size);
      codes.push(index === undefined ? NEXT_ATOM : FIRST_ATOM + index);
    }
  }

  write(data);
  return { atoms: [...atoms.keys()], codes: codes.map(digitsOf).join('') };
}

export function unpack({ atoms, codes }: Packed): unknown {
  const shapes: string[][] = [];
  let position = 0;
  let atomsUsed = 0;

  function readNumber(): number {
    let number = 0;
    let digit: number;
    while ((digit = codes.charCodeAt(position++)) >= LEADING_DIGIT)
      number = number * LEADING_BASE + digit - LEADING_DIGIT;
    return number * LAST_BASE + digit - LAST_DIGIT;
  }

  function read(): unknown {
    const code = readNumber();
    if (code >= FIRST_ATOM) return atoms[code - FIRST_ATOM];
    if (code === NEXT_ATOM) return atoms[atomsUsed++];
    if (code === ARRAY) {
      const items = [];
      for (let left = readNumber(); left > 0; left--) items.push(read());
      return items;
    }
    const shape = code === NEW_SHAPE ? shapes.push(read() as string[]) - 1 : readNumber();
    const record: Record<string, unknown> = {};
    for (const key of shapes[shape]!) record[key] = read();
    return record;
  }

  return read();
}
