import { readJson, type RequestBody } from '../http/requestBody';
import { buildSnapshot, type BuiltSnapshot } from '../snapshot/buildSnapshot';
import { parseBooks } from './parseBooks';

/** Blocks the event loop for a time proportional to the size of `body`. */
export async function processPush(body: RequestBody): Promise<BuiltSnapshot> {
  return buildSnapshot(parseBooks(await readJson(body)));
}
