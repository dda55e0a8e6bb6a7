/** Names a download after its path, because the signature in the query changes with each response. */
export function getDownloadName(url: string): string {
  return sanitizeFileName(new URL(url).pathname);
}

/** Replaces path separators and the characters that file systems or file URIs reserve. */
export function sanitizeFileName(fileName: string): string {
  return fileName.replace(/[/\\:*?"<>|#%\n]/g, '_');
}
