import { createInterface } from 'node:readline';
import { ANSWERS, type Answer } from './answers.ts';
import { startStandIn } from './server.ts';

const CHOICES = `Answers: ${ANSWERS.join(', ')}`;

function isAnswer(name: string): name is Answer {
  return ANSWERS.includes(name as Answer);
}

const first = process.argv[2] ?? 'valid';
if (!isAnswer(first)) {
  console.error(`There is no answer named "${first}". ${CHOICES}`);
  process.exit(2);
}

const standIn = await startStandIn(first, Number(process.env.PORT ?? 3000));
console.log(`Stand-in server on ${standIn.url}, answering "${first}". Type another name to switch.`);
console.log(CHOICES);

for await (const line of createInterface({ input: process.stdin })) {
  const name = line.trim();
  if (isAnswer(name)) standIn.answer = name;
  console.log(isAnswer(name) ? `Now answering "${name}".` : CHOICES);
}
