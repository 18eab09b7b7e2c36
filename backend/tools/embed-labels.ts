/** Embeds the sentences that the data files have gained, and drops those they have lost. */
import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { Tokenizer } from '@huggingface/tokenizers';
import { download } from '../src/analysis/read/image-model/download.ts';
import { downloadWeights } from '../src/analysis/read/image-model/install.ts';
import { Labels, LABELS_FILE, toRecord } from '../src/analysis/read/image-model/labels.ts';
import { SiglipGraph } from '../src/analysis/read/image-model/siglip-graph.ts';
import { EMBEDDING_SIZE, HUB_FILES } from '../src/analysis/read/image-model/source.ts';
import { Runtime } from '../src/analysis/read/runtime.ts';
import { loadSettings } from '../src/config/settings.ts';
import { loadCatalog } from '../src/knowledge/catalog.ts';
import { allPrompts, loadLooks } from '../src/knowledge/looks.ts';

/** The model was trained on sentences padded to this many tokens. */
const TOKENS = 64;
const PAD_TOKEN = 1;

async function loadTextEncoder(): Promise<(prompt: string) => Promise<Float32Array>> {
  const store = { ...loadSettings(process.env).analyzer, report: console.log };
  const tokenizer = new Tokenizer(
    JSON.parse(await readFile(await download(HUB_FILES.tokenizer, store), 'utf8')),
    {},
  );
  const { read } = await downloadWeights(HUB_FILES.textWeights, store);
  const vocabulary = read('text_model.embeddings.token_embedding.weight').values;
  const runtime = await Runtime.start(Math.ceil(availableParallelism() / 2));
  const encoder = await runtime.load(new SiglipGraph(read, 'int8').textEncoder());

  return async (prompt) => {
    const { ids } = tokenizer.encode(prompt.toLowerCase());
    const tokens = new Float32Array(TOKENS * EMBEDDING_SIZE);
    for (let place = 0; place < TOKENS; place++) {
      const start = (ids[place] ?? PAD_TOKEN) * EMBEDDING_SIZE;
      tokens.set(vocabulary.subarray(start, start + EMBEDDING_SIZE), place * EMBEDDING_SIZE);
    }
    return (await encoder(tokens, [1, TOKENS, EMBEDDING_SIZE])).values;
  };
}

const labels = new Labels();
const prompts = [...new Set(allPrompts(loadCatalog(), loadLooks()))];
const records = prompts.flatMap((prompt) => labels.recordOf(prompt) ?? []);
const missing = prompts.filter((prompt) => !labels.recordOf(prompt));

if (missing.length > 0) {
  const embed = await loadTextEncoder();
  for (const [index, prompt] of missing.entries()) {
    if (index % 500 === 0) console.log(`Embedding labels: ${index} of ${missing.length}`);
    records.push(toRecord(prompt, await embed(prompt)));
  }
}
await writeFile(LABELS_FILE, Buffer.concat(records.sort(Buffer.compare)));
console.log(`${records.length} labels, ${missing.length} of them new`);
