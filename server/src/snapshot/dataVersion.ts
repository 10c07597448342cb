import { hash } from 'node:crypto';
import type { Module } from '@carryfolio/contract/modules';

const SAFE_INTEGER_HEX_DIGITS = 13;

/** A hash, not a counter: after a database restore, a counter would reuse its numbers. */
export function computeDataVersion(contentHash: string, modules: readonly Module[]): number {
  const digest = hash('sha256', `${contentHash}:${modules.join()}`);
  return Number.parseInt(digest.slice(0, SAFE_INTEGER_HEX_DIGITS), 16);
}
