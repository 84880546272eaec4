import type { InputFile } from '@/services/fileTransfer';

/** Never rejects: a temporary copy that stays behind is deleted by the system later. */
export async function releaseFiles(files: readonly InputFile[]): Promise<void> {
  for (const file of files) {
    try {
      await file.releaseFile();
    } catch (error) {
      console.warn(`Cannot release input file "${file.name}"`, error);
    }
  }
}
