import type { OnnxGraph } from './onnx-graph.ts';

export type Precision = 'float32' | 'int8';

/** Processors without VNNI add two 8-bit products in 16 bits, which weights beyond ±64 could overflow. */
const WEIGHT_LIMIT = 64;

/** Weights are stored [outputs, inputs]; MatMul takes them [inputs, outputs]. */
function transposeInto<Target extends Float32Array | Int8Array>(
  target: Target,
  weights: Float32Array,
  outputs: number,
  convert: (weight: number, output: number) => number,
): Target {
  const inputs = weights.length / outputs;
  for (let output = 0; output < outputs; output++) {
    for (let input = 0; input < inputs; input++) {
      target[input * outputs + output] = convert(weights[output * inputs + input]!, output);
    }
  }
  return target;
}

/**
 * Each token is scaled by its own largest value first. A few of SigLIP's tokens are far larger than the
 * rest, and one scale for all of them would round the others away.
 */
function multiplyInt8(graph: OnnxGraph, input: string, weights: Float32Array, outputs: number): string {
  const inputs = weights.length / outputs;
  const steps = Float32Array.from({ length: outputs }, (_, output) => {
    const row = weights.subarray(output * inputs, (output + 1) * inputs);
    return row.reduce((peak, weight) => Math.max(peak, Math.abs(weight)), Number.EPSILON) / WEIGHT_LIMIT;
  });
  const rounded = transposeInto(new Int8Array(weights.length), weights, outputs, (weight, output) =>
    Math.round(weight / steps[output]!),
  );
  const peaks = graph.op('ReduceMax', [graph.op('Abs', [input]), graph.integers(-1)]);
  const product = graph.fusedOp('DynamicQuantizeMatMul', [
    graph.op('Div', [input, peaks]),
    graph.constant(rounded, [inputs, outputs]),
    graph.constant(steps),
  ]);
  return graph.op('Mul', [product, peaks]);
}

function multiplyFloat32(graph: OnnxGraph, input: string, weights: Float32Array, outputs: number): string {
  const transposed = transposeInto(new Float32Array(weights.length), weights, outputs, (weight) => weight);
  return graph.op('MatMul', [input, graph.constant(transposed, [weights.length / outputs, outputs])]);
}

/** Adds a fully connected layer to the graph. */
export function dense(
  graph: OnnxGraph,
  input: string,
  weights: Float32Array,
  bias: Float32Array,
  precision: Precision,
): string {
  const multiply = precision === 'int8' ? multiplyInt8 : multiplyFloat32;
  return graph.op('Add', [multiply(graph, input, weights, bias.length), graph.constant(bias)]);
}
