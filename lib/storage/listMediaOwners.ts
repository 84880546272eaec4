import type { Library } from '@/lib/library/schemas';
import type { Student } from '@/lib/students/schemas';

type MediaOwner = { imageHash?: string; audioHash?: string } & (
  { label: string } | { name: string }
);

/** Returns every record that can refer to an image or a voice clip. */
export function listMediaOwners({
  cards,
  categories,
  students = [],
}: Library & { students?: Student[] }): MediaOwner[] {
  return [...cards, ...categories, ...students];
}
