type Atom = string | number | boolean | null;

/** An atom's index, or a shape's index followed by the values of its keys. */
type Node = number | Node[];

/** JSON data in which each list of keys and each repeated value is stored once. */
export interface Packed {
  atoms: Atom[];
  /** Lists of keys, as indexes into `atoms`. */
  shapes: number[][];
  root: Node;
}

const ARRAY = -1;

interface ShapeTree {
  index?: number;
  next: Map<string, ShapeTree>;
}

export function pack(data: unknown): Packed {
  const atoms = new Map<Atom, number>();
  const shapes: number[][] = [];
  const known: ShapeTree = { next: new Map() };

  function atomOf(atom: Atom): number {
    let index = atoms.get(atom);
    if (index === undefined) atoms.set(atom, (index = atoms.size));
    return index;
  }

  function shapeOf(keys: string[]): number {
    let tree = known;
    for (const key of keys) {
      let next = tree.next.get(key);
      if (!next) tree.next.set(key, (next = { next: new Map() }));
      tree = next;
    }
    return (tree.index ??= shapes.push(keys.map(atomOf)) - 1);
  }

  function nodeOf(value: unknown): Node {
    if (typeof value !== 'object' || value === null) return atomOf(value as Atom);
    if (Array.isArray(value)) return [ARRAY, ...value.map(nodeOf)];
    const record = value as Record<string, unknown>;
    const keys = Object.keys(record).filter((key) => record[key] !== undefined);
    return [shapeOf(keys), ...keys.map((key) => nodeOf(record[key]))];
  }

  const root = nodeOf(data);
  return { atoms: [...atoms.keys()], shapes, root };
}

export function unpack({ atoms, shapes, root }: Packed): unknown {
  const keyLists = shapes.map((shape) => shape.map((index) => atoms[index] as string));

  function valueOf(node: Node): unknown {
    if (typeof node === 'number') return atoms[node];
    if (node[0] === ARRAY) return node.slice(1).map(valueOf);
    const keys = keyLists[node[0] as number]!;
    const record: Record<string, unknown> = {};
    for (let index = 0; index < keys.length; index++) record[keys[index]!] = valueOf(node[index + 1]!);
    return record;
  }

  return valueOf(root);
}
