import type { BookOut } from './types';

export function getBookOutState(bookOut: BookOut): 'expected' | 'departed' | 'cancelled' {
  if (bookOut.isCancelled) return 'cancelled';
  return bookOut.departedAt === null ? 'expected' : 'departed';
}
