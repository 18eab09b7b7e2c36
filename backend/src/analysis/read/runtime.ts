import type * as Ort from 'onnxruntime-node';

export interface Output {
  values: Float32Array;
  dims: readonly number[];
}

/** A loaded network with one float input and one float output. */
export type Network = (values: Float32Array, dims: number[]) => Promise<Output>;

/** Loads networks, and keeps count of the time spent inside them. */
export class Runtime {
  inferenceMs = 0;

  private constructor(
    private readonly ort: typeof Ort,
    private readonly threads: number,
  ) {}

  static async start(threads: number): Promise<Runtime> {
    // ONNX Runtime sends telemetry unless this is set before it loads.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    return new Runtime(await import('onnxruntime-node'), threads);
  }

  async load(model: string | Uint8Array): Promise<Network> {
    const session = await this.ort.InferenceSession.create(model as string, {
      intraOpNumThreads: this.threads,
      logSeverityLevel: 3,
      // Every photo has another shape, so a memory plan per shape would only pile up.
      enableMemPattern: false,
      // An idle network's threads would otherwise spin on the cores that the next one needs.
      extra: { session: { force_spinning_stop: '1' } },
    });
    return async (values, dims) => {
      const started = performance.now();
      const outputs = await session.run({
        [session.inputNames[0]!]: new this.ort.Tensor('float32', values, dims),
      });
      this.inferenceMs += performance.now() - started;
      const output = outputs[session.outputNames[0]!]!;
      return { values: output.data as Float32Array, dims: output.dims };
    };
  }
}
