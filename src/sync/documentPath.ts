export function splitDocumentPath(path: string): { collectionPath: string; id: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

/** False for a path that a malformed id in a deep link has made invalid. The SDK throws on such a path. */
export function isDocumentPath(path: string): boolean {
  const segments = path.split('/');
  return segments.length % 2 === 0 && segments.every((segment) => !/^(\.{0,2}|__.*__)$/.test(segment));
}
