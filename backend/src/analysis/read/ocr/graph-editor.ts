import { MODEL_FORMAT, toTensor, type Node, type Tensor } from '../onnx-format.ts';

interface Model {
  irVersion: number;
  graph: { nodes: Node[]; constants: Tensor[] };
}

/** The first version of the format in which a constant need not also be listed as an input. */
const MIN_FORMAT_VERSION = 4;

/** An ONNX file opened for rewriting. */
export class GraphEditor {
  private readonly model: Model;
  private readonly constants = new Map<string, Tensor>();
  nodes: Node[] = [];

  constructor(file: Uint8Array) {
    this.model = MODEL_FORMAT.toObject(MODEL_FORMAT.decode(file), { longs: Number, arrays: true }) as Model;
    for (const node of this.model.graph.nodes) {
      if (node.op === 'Constant') this.constants.set(node.outputs[0]!, node.attributes[0]!.t!);
      else this.nodes.push(node);
    }
  }

  /** A float constant's values; undefined for a value that is computed. */
  valuesOf(name: string | undefined): Float32Array | undefined {
    const tensor = this.constants.get(name ?? '');
    return tensor && new Float32Array(Uint8Array.from(tensor.raw).buffer);
  }

  dimsOf(name: string | undefined): number[] {
    return this.constants.get(name ?? '')?.dims ?? [];
  }

  addConstant(values: Float32Array, dims = [values.length]): string {
    const name = `added${this.constants.size}`;
    this.constants.set(name, toTensor(name, values, dims));
    return name;
  }

  readersOf({ outputs }: Node): Node[] {
    return this.nodes.filter(({ inputs }) => inputs.includes(outputs[0]!));
  }

  /** The nodes that follow `node` as a chain of these operators, where nothing else reads their values in between. */
  chainAfter(node: Node, ops: string[]): Node[] | null {
    const chain: Node[] = [];
    for (const op of ops) {
      const readers = this.readersOf(chain.at(-1) ?? node);
      if (readers.length !== 1 || readers[0]!.op !== op) return null;
      chain.push(readers[0]!);
    }
    return chain;
  }

  /** Puts the new nodes where the last of the old ones stood. */
  replace(old: Node[], ...added: Node[]): void {
    this.nodes = this.nodes.flatMap((node) => (node === old.at(-1) ? added : old.includes(node) ? [] : node));
  }

  serialize(): Uint8Array {
    const used = new Set(this.nodes.flatMap(({ inputs }) => inputs));
    const constants = [...this.constants].flatMap(([name, tensor]) =>
      used.has(name) ? { ...tensor, name } : [],
    );
    return MODEL_FORMAT.encode({
      ...this.model,
      irVersion: Math.max(MIN_FORMAT_VERSION, this.model.irVersion),
      graph: { ...this.model.graph, nodes: this.nodes, constants },
    }).finish();
  }
}
