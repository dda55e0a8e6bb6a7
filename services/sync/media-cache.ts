import type { UserSync } from './user-sync';

import { resolveApiUrl, type Schemas } from '@/services/api/client';

function listMediaPaths(exercise: Schemas['Exercise']): string[] {
  const imagePaths = (exercise.pairs ?? []).map((pair) => pair.leftImageUrl);
  return [exercise.promptAudioUrl, ...imagePaths].filter((path) => path !== undefined);
}

/** Downloads the pictures and audio of `exercises`. A failed file is tried again on the next call. */
export async function cacheExerciseMedia(
  sync: UserSync,
  exercises: Schemas['Exercise'][],
): Promise<void> {
  for (const path of exercises.flatMap(listMediaPaths)) {
    if (sync.isClosed()) return;
    await sync.files.download(sync.userId, resolveApiUrl(path)).catch(() => undefined);
  }
}
