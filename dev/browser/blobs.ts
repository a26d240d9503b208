/** Copies `bytes`, so the caller can reuse its buffer. */
export function createBlob(bytes: Uint8Array): Blob {
  return new Blob([new Uint8Array(bytes)]);
}

/** `uri` is an object URL or the URL of a bundled asset. */
export async function fetchBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
