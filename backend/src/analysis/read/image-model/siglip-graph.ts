import { dense, type Precision } from './dense.ts';
import { GRAPH_INPUT, OnnxGraph } from './onnx-graph.ts';
import type { WeightReader } from './safetensors.ts';

const LAYERS = 12;
const HEADS = 12;
const NORM_EPSILON = 1e-6;

/** SigLIP's two encoders as ONNX graphs, since its publisher ships weights only. */
export class SiglipGraph {
  private readonly graph = new OnnxGraph();

  constructor(
    private readonly read: WeightReader,
    private readonly precision: Precision,
  ) {}

  /** Takes [1, patches, 768] pixel patches and gives [1, 1, 768]. */
  imageEncoder(): Uint8Array {
    const patches = this.linear(GRAPH_INPUT, 'vision_model.embeddings.patch_embedding', 'float32');
    const tokens = this.norm(this.encoder(patches, 'vision_model'), 'vision_model.post_layernorm');
    return this.graph.serialize(this.attentionPool(tokens, 'vision_model.head'));
  }

  /** Takes [texts, 64, 768] token embeddings and gives [texts, 1, 768], read off the last token. */
  textEncoder(): Uint8Array {
    const tokens = this.norm(this.encoder(GRAPH_INPUT, 'text_model'), 'text_model.final_layer_norm');
    const last = this.graph.op('Gather', [tokens, this.graph.integers(-1)], { axis: 1 });
    return this.graph.serialize(this.linear(last, 'text_model.head', 'float32'));
  }

  private encoder(input: string, model: string): string {
    let tokens = this.graph.op('Add', [input, this.tensor(`${model}.embeddings.position_embedding.weight`)]);
    for (let index = 0; index < LAYERS; index++) {
      const layer = `${model}.encoder.layers.${index}`;
      const normed = this.norm(tokens, `${layer}.layer_norm1`);
      const attended = this.attend(
        ['q', 'k', 'v'].map((part) => this.linear(normed, `${layer}.self_attn.${part}_proj`)),
      );
      tokens = this.graph.op('Add', [tokens, this.linear(attended, `${layer}.self_attn.out_proj`)]);
      tokens = this.feedForward(tokens, `${layer}.layer_norm2`, `${layer}.mlp`, this.precision);
    }
    return tokens;
  }

  private attentionPool(tokens: string, head: string): string {
    const weights = this.read(`${head}.attention.in_proj_weight`).values;
    const biases = this.read(`${head}.attention.in_proj_bias`).values;
    const third = (values: Float32Array, index: number): Float32Array =>
      values.subarray((index * values.length) / 3, ((index + 1) * values.length) / 3);
    const attended = this.attend(
      [this.tensor(`${head}.probe`), tokens, tokens].map((input, index) =>
        dense(this.graph, input, third(weights, index), third(biases, index), 'float32'),
      ),
    );
    const pooled = this.linear(attended, `${head}.attention.out_proj`, 'float32');
    return this.feedForward(pooled, `${head}.layernorm`, `${head}.mlp`, 'float32');
  }

  private attend(queryKeyValue: string[]): string {
    return this.graph.fusedOp('MultiHeadAttention', queryKeyValue, { num_heads: HEADS });
  }

  private feedForward(input: string, norm: string, mlp: string, precision: Precision): string {
    const wide = this.linear(this.norm(input, norm), `${mlp}.fc1`, precision);
    const narrow = this.linear(this.graph.fusedOp('FastGelu', [wide]), `${mlp}.fc2`, precision);
    return this.graph.op('Add', [input, narrow]);
  }

  private linear(input: string, name: string, precision = this.precision): string {
    return dense(
      this.graph,
      input,
      this.read(`${name}.weight`).values,
      this.read(`${name}.bias`).values,
      precision,
    );
  }

  private norm(input: string, name: string): string {
    const inputs = [input, this.tensor(`${name}.weight`), this.tensor(`${name}.bias`)];
    return this.graph.op('LayerNormalization', inputs, { epsilon: NORM_EPSILON });
  }

  private tensor(name: string): string {
    const { values, shape } = this.read(name);
    return this.graph.constant(values, shape);
  }
}
