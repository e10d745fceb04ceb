import { createInterface } from 'node:readline';
import { z } from 'zod';
import { answer } from './answer';

// One JSON request a line in, one JSON reply a line out. A bad line gets an error in its place.
for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim() === '') continue;
  try {
    console.log(JSON.stringify(await answer(JSON.parse(line))));
  } catch (error) {
    console.log(JSON.stringify({ error: error instanceof z.ZodError ? z.prettifyError(error) : String(error) }));
    process.exitCode = 1;
  }
}
