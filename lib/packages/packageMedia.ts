import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getAudioPath, getImagePath } from '@/lib/storage/filePaths';
import { listMediaOwners } from '@/lib/storage/listMediaOwners';

import type { PackageContent } from './packageContent';

export const MEDIA_FIELDS = ['images', 'audioClips'] as const;

/** Files that an export reads concurrently. Eight typical photos are about 1 MB. */
export const MEDIA_BATCH_SIZE = 8;
export const BASE64_CHARACTERS_PER_BYTE = 4 / 3;

export type MediaField = (typeof MEDIA_FIELDS)[number];

interface MediaReference {
  field: MediaField;
  hash: string;
  path: string;
  /** The label or name of the record that uses the file. */
  ownerName: string;
}

/** The names of the records whose image or voice clip is missing. */
export type MissingMedia = Record<MediaField, string[]>;

export function isMediaField(field: string): field is MediaField {
  return MEDIA_FIELDS.some((mediaField) => mediaField === field);
}

export function getMediaPath(field: MediaField, hash: string): string {
  return field === 'images' ? getImagePath(hash) : getAudioPath(hash);
}

function listMediaReferences(content: PackageContent<unknown>): MediaReference[] {
  if (content.packageType === 'results') return [];
  return listMediaOwners(content).flatMap((owner) => {
    const ownerName = 'label' in owner ? owner.label : owner.name;
    return MEDIA_FIELDS.flatMap((field) => {
      const hash = field === 'images' ? owner.imageHash : owner.audioHash;
      return hash ? [{ field, hash, path: getMediaPath(field, hash), ownerName }] : [];
    });
  });
}

/** Returns one reference for each distinct file of `field`. */
export function listMediaFiles(
  content: PackageContent<unknown>,
  field: MediaField,
): MediaReference[] {
  const references = listMediaReferences(content).filter((reference) => reference.field === field);
  return uniqBy(references, 'hash');
}

export function listMediaPaths(content: PackageContent<unknown>): string[] {
  return uniq(listMediaReferences(content).map(({ path }) => path));
}

export function findMissingMedia(
  content: PackageContent<unknown>,
  availablePaths: ReadonlySet<string>,
): MissingMedia {
  const references = listMediaReferences(content).filter(({ path }) => !availablePaths.has(path));
  const listOwnerNames = (mediaField: MediaField): string[] =>
    uniq(references.filter(({ field }) => field === mediaField).map(({ ownerName }) => ownerName));
  return { images: listOwnerNames('images'), audioClips: listOwnerNames('audioClips') };
}
