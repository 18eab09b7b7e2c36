import {
  ELEMENT_TYPES,
  MODEL_FORMAT,
  toAttributes,
  toTensor,
  type Node,
  type Tensor,
} from '../onnx-format.ts';

const FLOAT_PORT = { tensor: { element: ELEMENT_TYPES.get(Float32Array) } };
const RUNTIME_DOMAIN = 'com.microsoft';
const GRAPH_OUTPUT = 'output';

export const GRAPH_INPUT = 'input';

/** Collects the nodes of a graph with one float input and one float output. Values are known by name. */
export class OnnxGraph {
  private readonly nodes: Node[] = [];
  private readonly constants: Tensor[] = [];

  constant(values: Float32Array | Int8Array | BigInt64Array, dims = [values.length]): string {
    const name = `c${this.constants.length}`;
    this.constants.push(toTensor(name, values, dims));
    return name;
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(op: string, inputs: string[], attributes: Record<string, number> = {}, domain = ''): string {
    const output = `v${this.nodes.length}`;
    this.nodes.push({ op, domain, inputs, outputs: [output], attributes: toAttributes(attributes) });
    return output;
  }

  /** One of ONNX Runtime's own fused operators. */
  fusedOp(op: string, inputs: string[], attributes: Record<string, number> = {}): string {
    return this.op(op, inputs, attributes, RUNTIME_DOMAIN);
  }

  serialize(result: string): Uint8Array {
    return MODEL_FORMAT.encode({
      irVersion: 8,
      opsets: [
        { domain: '', version: 18 },
        { domain: RUNTIME_DOMAIN, version: 1 },
      ],
      graph: {
        name: 'encoder',
        nodes: [...this.nodes, { op: 'Identity', inputs: [result], outputs: [GRAPH_OUTPUT] }],
        constants: this.constants,
        inputs: [{ name: GRAPH_INPUT, type: FLOAT_PORT }],
        outputs: [{ name: GRAPH_OUTPUT, type: FLOAT_PORT }],
      },
    }).finish();
  }
}
