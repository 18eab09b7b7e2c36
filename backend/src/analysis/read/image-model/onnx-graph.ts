import protobuf from 'protobufjs';

/** The fields of the ONNX file format that these graphs use, under their standard numbers. */
const ONNX_FORMAT = `
  syntax = "proto2";
  message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
  message Opset { optional string domain = 1; optional int64 version = 2; }
  message Graph {
    repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
    repeated Port inputs = 11; repeated Port outputs = 12;
  }
  message Node {
    repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
    repeated Attribute attributes = 5; optional string domain = 7;
  }
  message Attribute { optional string name = 1; optional float f = 2; optional int64 i = 3; optional int32 type = 20; }
  message Tensor { repeated int64 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes raw = 9; }
  message Port { optional string name = 1; optional PortType type = 2; }
  message PortType { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; }
`;

const ELEMENT_TYPES = new Map<unknown, number>([
  [Float32Array, 1],
  [Uint8Array, 2],
  [Int8Array, 3],
  [BigInt64Array, 7],
]);
const FLOAT_PORT = { tensor: { element: ELEMENT_TYPES.get(Float32Array) } };
const ATTRIBUTE_TYPES = { float: 1, int: 2 };
const RUNTIME_DOMAIN = 'com.microsoft';

export const GRAPH_INPUT = 'input';
export const GRAPH_OUTPUT = 'output';

type Attributes = Record<string, number>;

/** Collects the nodes of a graph with one float input and one float output. Values are known by name. */
export class OnnxGraph {
  private readonly nodes: object[] = [];
  private readonly constants: object[] = [];

  constant(values: Float32Array | Uint8Array | Int8Array | BigInt64Array, dims = [values.length]): string {
    const name = `c${this.constants.length}`;
    const raw = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
    this.constants.push({ name, dims, raw, type: ELEMENT_TYPES.get(values.constructor) });
    return name;
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(op: string, inputs: string[], attributes: Attributes = {}, domain = ''): string {
    const output = `v${this.nodes.length}`;
    this.nodes.push({
      op,
      domain,
      inputs,
      outputs: [output],
      attributes: Object.entries(attributes).map(([name, value]) =>
        Number.isInteger(value)
          ? { name, i: value, type: ATTRIBUTE_TYPES.int }
          : { name, f: value, type: ATTRIBUTE_TYPES.float },
      ),
    });
    return output;
  }

  /** One of ONNX Runtime's own fused operators. */
  fusedOp(op: string, inputs: string[], attributes: Attributes = {}): string {
    return this.op(op, inputs, attributes, RUNTIME_DOMAIN);
  }

  serialize(result: string): Uint8Array {
    return protobuf
      .parse(ONNX_FORMAT)
      .root.lookupType('Model')
      .encode({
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
      })
      .finish();
  }
}
