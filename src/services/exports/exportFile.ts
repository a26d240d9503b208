import { getDateKey } from '@/core/dates';
import { AppError } from '@/core/errors';
import type { ExportedFile, FileStorage, FileWriter, PlatformAdapters } from '@/platform/types';
import { yieldToEventLoop } from '@/services/progress';

const EXPORT_DIRECTORY = 'exports';

const MIME_TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  zip: 'application/zip',
} as const;

/** The parts of the file name `madeworth-<subject>-<date>.<extension>`. */
interface ExportName {
  subject: string;
  extension: keyof typeof MIME_TYPES;
}

interface ExportContent {
  byteCount: number;
  writeTo(writer: FileWriter): Promise<void> | void;
}

/** The free space is an estimate, so a write can still fail after this check. */
export function assertAvailableBytes(files: FileStorage, byteCount: number): void {
  const availableBytes = files.getAvailableBytes();
  if (availableBytes === null || byteCount <= availableBytes) return;
  throw new AppError(
    'insufficientStorage',
    `byteCount ${byteCount} exceeds availableBytes ${availableBytes}`,
  );
}

/** Never rejects: the next export retries a failed deletion. */
export async function deleteExportFiles({ cacheFiles }: PlatformAdapters): Promise<void> {
  const entries = await cacheFiles.listFiles(EXPORT_DIRECTORY).catch(() => []);
  await Promise.allSettled(entries.map((entry) => cacheFiles.deleteFile(entry.path)));
}

async function writeContent(
  files: FileStorage,
  path: string,
  content: ExportContent,
): Promise<void> {
  assertAvailableBytes(files, content.byteCount);
  const writer = await files.openWriter(path);
  try {
    await content.writeTo(writer);
  } finally {
    await writer.close();
  }
}

/** Replaces the earlier exports with one dated file. A failure is an AppError and leaves no file. */
export async function exportContent(
  adapters: PlatformAdapters,
  { subject, extension }: ExportName,
  createContent: () => Promise<ExportContent> | ExportContent,
): Promise<ExportedFile> {
  const { cacheFiles } = adapters;
  const fileName = `madeworth-${subject}-${getDateKey(adapters.getCurrentTime())}.${extension}`;
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await deleteExportFiles(adapters);
  try {
    await writeContent(cacheFiles, path, await createContent());
    return { uri: cacheFiles.resolveUri(path), fileName, mimeType: MIME_TYPES[extension] };
  } catch (cause) {
    await deleteExportFiles(adapters);
    if (cause instanceof AppError) throw cause;
    throw new AppError('exportFailed', `cannot create ${path}`, { cause });
  }
}

/** Exports a file that is built in memory, after the screen has drawn its busy state. */
export function exportBytes(
  adapters: PlatformAdapters,
  name: ExportName,
  createBytes: () => Promise<Uint8Array> | Uint8Array,
): Promise<ExportedFile> {
  return exportContent(adapters, name, async () => {
    await yieldToEventLoop();
    const bytes = await createBytes();
    return { byteCount: bytes.length, writeTo: (writer) => writer.writeBytes(bytes) };
  });
}
