import protobuf from 'protobufjs';

/** The fields of the ONNX file format that our graphs use, under their standard numbers. */
const SCHEMA = `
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
  message Attribute {
    optional string name = 1; optional float f = 2; optional int64 i = 3; optional bytes s = 4;
    optional Tensor t = 5; repeated int64 ints = 8; optional int32 type = 20;
  }
  message Tensor { repeated int64 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes raw = 9; }
  message Port { optional string name = 1; optional PortType type = 2; }
  message PortType { optional TensorType tensor = 1; }
  message TensorType { optional int32 element = 1; optional bytes shape = 2; }
`;

export const MODEL_FORMAT = protobuf.parse(SCHEMA).root.lookupType('Model');

export const ELEMENT_TYPES = new Map<unknown, number>([
  [Float32Array, 1],
  [Int8Array, 3],
  [BigInt64Array, 7],
]);

const ATTRIBUTE_TYPES = { float: 1, int: 2 };

export interface Tensor {
  name?: string;
  dims: number[];
  type?: number;
  raw: Uint8Array;
}

export interface Attribute {
  name: string;
  type: number;
  f?: number;
  i?: number;
  t?: Tensor;
  ints?: number[];
}

export interface Node {
  op: string;
  domain?: string;
  inputs: string[];
  outputs: string[];
  attributes: Attribute[];
}

export function toTensor(
  name: string,
  values: Float32Array | Int8Array | BigInt64Array,
  dims: number[],
): Tensor {
  const raw = new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
  return { name, dims, raw, type: ELEMENT_TYPES.get(values.constructor) };
}

/** Whole numbers become integer attributes, and the rest floats. */
export function toAttributes(values: Record<string, number>): Attribute[] {
  return Object.entries(values).map(([name, value]) =>
    Number.isInteger(value)
      ? { name, i: value, type: ATTRIBUTE_TYPES.int }
      : { name, f: value, type: ATTRIBUTE_TYPES.float },
  );
}
