import { PHOTO_SLOTS } from '@thrift/core';
import axios from 'axios';
import sharp from 'sharp';
import { withDeadline } from '../deadline.ts';
import { ANSWER_JSON_SCHEMA, readOpinion } from './answer.ts';
import { buildPrompt } from './prompt.ts';
import { ServerWatch } from './server-watch.ts';
import type { VisionModel, VisionQuestion } from './types.ts';

export type { VisionModel, VisionOpinion } from './types.ts';

const DEADLINE_MS = 25_000;
const FIRST_PROBE_MS = 5000;
/** Three photos of this size fit a 4,096-token context. Ollama silently drops those that do not fit. */
const PHOTO_EDGE = 768;
const MAX_ANSWER_TOKENS = 200;
const MAX_ANSWER_BYTES = 100_000;

export interface VisionTiming {
  deadlineMs?: number;
  firstProbeMs?: number;
}

async function imagePart(photo: Buffer): Promise<object> {
  const jpeg = await sharp(photo, { autoOrient: true })
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } };
}

/** One request that llama.cpp, Ollama and vLLM all accept. */
async function buildRequest(model: string, { photos, readText, category }: VisionQuestion): Promise<object> {
  const slots = PHOTO_SLOTS.filter((slot) => photos[slot]);
  const images = await Promise.all(slots.flatMap((slot) => photos[slot] ?? []).map(imagePart));
  const prompt = { type: 'text', text: buildPrompt(slots, readText, category) };
  return {
    model,
    messages: [{ role: 'user', content: [...images, prompt] }],
    response_format: { type: 'json_schema', json_schema: { name: 'item', schema: ANSWER_JSON_SCHEMA } },
    temperature: 0,
    max_tokens: MAX_ANSWER_TOKENS,
    reasoning_effort: 'none',
    chat_template_kwargs: { enable_thinking: false },
  };
}

/** A whole question about a blank photo: a server whose model hangs still answers its health check. */
async function probeQuestion(): Promise<VisionQuestion> {
  const blank = sharp({ create: { width: 64, height: 64, channels: 3, background: 'white' } });
  return { photos: { item: await blank.jpeg().toBuffer() }, readText: [], category: 'other' };
}

export function createVisionModel(
  settings: { url: string; name: string },
  { deadlineMs = DEADLINE_MS, firstProbeMs = FIRST_PROBE_MS }: VisionTiming = {},
): VisionModel {
  const http = axios.create({
    baseURL: settings.url,
    maxContentLength: MAX_ANSWER_BYTES,
    maxRedirects: 0,
    proxy: false,
  });
  const complete = (request: object, signal: AbortSignal): Promise<{ data: unknown }> =>
    withDeadline(deadlineMs, signal, (limit) => http.post('chat/completions', request, { signal: limit }));
  const watch = new ServerWatch(
    async (signal) => complete(await buildRequest(settings.name, await probeQuestion()), signal),
    firstProbeMs,
  );

  return {
    async ask(question, signal) {
      if (watch.isDown) return null;
      try {
        const { data } = await complete(await buildRequest(settings.name, question), signal);
        watch.answered();
        return readOpinion(data);
      } catch (error) {
        // A cancelled scan or an undecodable photo says nothing about the server.
        if (signal.aborted || !axios.isAxiosError(error)) return null;
        const cause = axios.isCancel(error) ? 'no answer in time' : String(error);
        console.warn(`The vision model is bypassed until it answers again: ${cause}`);
        watch.failed();
        return null;
      }
    },
    close: () => watch.close(),
  };
}
