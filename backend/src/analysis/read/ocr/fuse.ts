import { toAttributes, type Node } from '../onnx-format.ts';
import { flattenUpscaling } from './flatten-upscaling.ts';
import { GraphEditor } from './graph-editor.ts';

/** A multiplication and an addition by single numbers. */
interface Rescale {
  nodes: Node[];
  scale: number;
  shift: number;
}

function rescaleAfter(graph: GraphEditor, node: Node): Rescale | null {
  const nodes = graph.chainAfter(node, ['Mul', 'Add']);
  const [scale, shift] = (nodes ?? []).map(({ inputs }) =>
    inputs.map((name) => graph.valuesOf(name)).find(Boolean),
  );
  return nodes && scale?.length === 1 && shift?.length === 1
    ? { nodes, scale: scale[0]!, shift: shift[0]! }
    : null;
}

function rewriteConv(
  graph: GraphEditor,
  conv: Node,
  scale: number,
  newBias: (bias: number, weights: Float32Array) => number,
): void {
  const dims = graph.dimsOf(conv.inputs[1]);
  const weights = graph.valuesOf(conv.inputs[1])!;
  const size = weights.length / dims[0]!;
  const biases = graph.valuesOf(conv.inputs[2]) ?? new Float32Array(dims[0]!);
  conv.inputs[1] = graph.addConstant(
    weights.map((weight) => weight * scale),
    dims,
  );
  conv.inputs[2] = graph.addConstant(
    biases.map((bias, at) => newBias(bias, weights.subarray(at * size, (at + 1) * size))),
  );
}

function foldIntoProducer(graph: GraphEditor, conv: Node, { nodes, scale, shift }: Rescale): void {
  rewriteConv(graph, conv, scale, (bias) => bias * scale + shift);
  conv.outputs = nodes.at(-1)!.outputs;
  graph.replace(nodes);
}

/** Hard-swish is spelled out as x × clip(x + 3, 0, 6) ÷ 6. Returns the node that now gives its result. */
function fuseHardSwish(graph: GraphEditor, conv: Node): Node | null {
  const add = graph.readersOf(conv).find(({ op }) => op === 'Add');
  const chain = add && graph.chainAfter(add, ['Clip', 'Mul', 'Div']);
  if (!chain) return null;
  const gate = {
    op: 'HardSigmoid',
    inputs: conv.outputs,
    outputs: add.outputs,
    attributes: toAttributes({ alpha: 1 / 6, beta: 0.5 }),
  };
  const product = {
    op: 'Mul',
    inputs: [...conv.outputs, ...gate.outputs],
    outputs: chain.at(-1)!.outputs,
    attributes: [],
  };
  graph.replace([add, ...chain], gate, product);
  return product;
}

/** A padded convolution would rescale its padding too, so before one the rescale stays, as a single step. */
function foldIntoReaders(
  graph: GraphEditor,
  source: Node,
  channels: number,
  { nodes, scale, shift }: Rescale,
): void {
  const readers = graph.readersOf(nodes.at(-1)!);
  const isPointwise = ({ op, inputs }: Node): boolean =>
    op === 'Conv' && graph.dimsOf(inputs[1]).slice(2).join() === '1,1';
  if (readers.every(isPointwise)) {
    for (const conv of readers) {
      rewriteConv(graph, conv, scale, (bias, weights) =>
        weights.reduce((sum, weight) => sum + weight * shift, bias),
      );
      conv.inputs[0] = source.outputs[0]!;
    }
    return graph.replace(nodes);
  }
  const weights = graph.addConstant(new Float32Array(channels).fill(scale), [channels, 1, 1, 1]);
  const biases = graph.addConstant(new Float32Array(channels).fill(shift));
  graph.replace(nodes, {
    op: 'Conv',
    inputs: [...source.outputs, weights, biases],
    outputs: nodes.at(-1)!.outputs,
    attributes: toAttributes({ group: channels }),
  });
}

/**
 * PP-OCRv4 as exported follows each convolution with up to eight passes over its whole output, which
 * take longer than the convolutions do. This gives the same results from two or three.
 */
export function fuseLayers(file: Uint8Array): Uint8Array {
  const graph = new GraphEditor(file);
  for (const conv of graph.nodes.filter(({ op }) => op === 'Conv')) {
    const before = rescaleAfter(graph, conv);
    if (before) foldIntoProducer(graph, conv, before);
    const activation = fuseHardSwish(graph, conv);
    const after = activation && rescaleAfter(graph, activation);
    if (after) foldIntoReaders(graph, activation, graph.dimsOf(conv.inputs[1])[0]!, after);
  }
  const upscaling = graph.nodes.find(({ op }) => op === 'ConvTranspose');
  if (upscaling) flattenUpscaling(graph, upscaling);
  return graph.serialize();
}
