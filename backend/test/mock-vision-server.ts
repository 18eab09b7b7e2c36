import express, { type Response } from 'express';
import { serveOnLoopback, type LoopbackServer } from './loopback.ts';

export const FLEECE_ANSWER = {
  itemType: 'fleece jacket',
  brand: 'Patagonia',
  title: 'Patagonia Synchilla fleece jacket',
  era: '1990s',
  condition: 'good',
  resaleDollars: 60,
};

export interface ChatRequest {
  model: string;
  messages: { content: { type: string; text?: string; image_url?: { url: string } }[] }[];
  response_format: { json_schema: { schema: object } };
}

export interface MockVisionServer extends LoopbackServer {
  requests: ChatRequest[];
  /** Replace it to change the answer. One that sends nothing leaves the request hanging. */
  respond: (response: Response) => void;
}

export function saying(content: string): MockVisionServer['respond'] {
  return (response) => response.json({ choices: [{ message: { role: 'assistant', content } }] });
}

/** A chat-completions stand-in; its `url` ends in /v1. */
export async function startMockVisionServer(answer: object = FLEECE_ANSWER): Promise<MockVisionServer> {
  const app = express();
  const { url, close } = await serveOnLoopback(app);
  const respond = saying(JSON.stringify(answer));
  const mock: MockVisionServer = { url: `${url}/v1`, close, requests: [], respond };
  app.post('/v1/chat/completions', express.json({ limit: '5mb' }), (request, response) => {
    mock.requests.push(request.body);
    mock.respond(response);
  });
  return mock;
}
