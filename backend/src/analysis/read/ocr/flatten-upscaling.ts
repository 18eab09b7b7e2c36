import { toAttributes, type Node } from '../onnx-format.ts';
import type { GraphEditor } from './graph-editor.ts';

/**
 * The detector ends by doubling its map twice. Each doubling becomes a pointwise convolution on the small
 * map that gives four channels for one, and the sixteen results are spread out into pixels only at the end.
 */
export function flattenUpscaling(graph: GraphEditor, first: Node): void {
  const chain = graph.chainAfter(first, [
    'Add',
    'BatchNormalization',
    'Relu',
    'ConvTranspose',
    'Add',
    'Sigmoid',
  ]);
  if (!chain) return;
  const constantsOf = ({ inputs }: Node): Float32Array[] =>
    inputs.slice(1).map((name) => graph.valuesOf(name)!);
  const [up1, bias1, gain, shift, mean, variance, up2, bias2] = [first, ...chain].flatMap(
    constantsOf,
  ) as Float32Array[];
  const epsilon = chain[1]!.attributes.find(({ name }) => name === 'epsilon')!.f!;
  const channels = bias1!.length;
  const wide = 4 * channels;
  const scaleOf = (channel: number): number => gain![channel]! / Math.sqrt(variance![channel]! + epsilon);

  // A wide channel is 4 × channel + quadrant, as the weights of a 2×2 doubling are laid out.
  const weights1 = Float32Array.from({ length: wide * channels }, (_, at) => {
    const output = Math.floor(at / channels);
    return up1![(at % channels) * wide + output]! * scaleOf(output >> 2);
  });
  const biases1 = Float32Array.from({ length: wide }, (_, output) => {
    const channel = output >> 2;
    return (bias1![channel]! - mean![channel]!) * scaleOf(channel) + shift![channel]!;
  });
  const weights2 = Float32Array.from({ length: 16 * wide }, (_, at) => {
    const [pixel, input] = [Math.floor(at / wide), at % wide];
    const [y, x] = [pixel >> 2, pixel & 3];
    const isOwnQuadrant = (input & 3) === 2 * (y >> 1) + (x >> 1);
    return isOwnQuadrant ? up2![4 * (input >> 2) + 2 * (y & 1) + (x & 1)]! : 0;
  });

  const steps: [string, string[], Record<string, number>?][] = [
    ['Conv', [graph.addConstant(weights1, [wide, channels, 1, 1]), graph.addConstant(biases1)]],
    ['Relu', []],
    [
      'Conv',
      [
        graph.addConstant(weights2, [16, wide, 1, 1]),
        graph.addConstant(new Float32Array(16).fill(bias2![0]!)),
      ],
    ],
    ['Sigmoid', []],
    ['DepthToSpace', [], { blocksize: 4 }],
  ];
  const values = [first.inputs[0]!, ...chain.slice(-steps.length).map(({ outputs }) => outputs[0]!)];
  graph.replace(
    [first, ...chain],
    ...steps.map(([op, constants, attributes = {}], at) => ({
      op,
      inputs: [values[at]!, ...constants],
      outputs: [values[at + 1]!],
      attributes: toAttributes(attributes),
    })),
  );
}
