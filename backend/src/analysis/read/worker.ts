/** The engine's child process: reads one scan at a time for its parent. */
import type { ErrorCode } from '@thrift/core';
import { ApiError } from '../../api-error.ts';
import type { ScanPhotos } from '../types.ts';
import { Reader } from './reader.ts';
import type { Reading } from './types.ts';

export type WorkerReply = { reading: Reading } | { refusal: { code: ErrorCode; message: string } };

// Ctrl-C and service managers signal the whole process group, but the parent still has scans to finish.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

const [threads, encoderFile] = process.argv.slice(2);
const reader = await Reader.load({ threads: Number(threads), encoderFile: encoderFile ?? null });

async function reply(photos: ScanPhotos): Promise<WorkerReply> {
  try {
    return { reading: await reader.read(photos) };
  } catch (error) {
    if (error instanceof ApiError) return { refusal: { code: error.code, message: error.message } };
    throw error;
  }
}

process.on('message', async (photos: ScanPhotos) => process.send!(await reply(photos)));
process.send!('ready');
