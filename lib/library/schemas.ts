import { array, boolean, object, string, type InferType } from 'yup';

import {
  MAX_CARD_DESCRIPTION_LENGTH,
  MAX_CARD_LABEL_LENGTH,
  MAX_CATEGORY_NAME_LENGTH,
  MAX_LESSON_CATEGORY_COUNT,
  MAX_LESSON_TITLE_LENGTH,
  MIN_LESSON_CATEGORY_COUNT,
} from '@/constants/limits';
import { createTextSchema, dateTimeSchema, hashSchema, idSchema } from '@/lib/fieldSchemas';
import { teachingOptionsSchema } from '@/lib/player/teachingOptions';

const uniqueIdsSchema = array(idSchema.required()).test({
  name: 'unique',
  message: ({ path }) => `${path} contains a duplicate id`,
  test: (ids) => !ids || new Set(ids).size === ids.length,
});

/** Expands `#RGB` to `#RRGGBB`, the form that an alpha suffix can be appended to. */
const colorSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/^#(\w)(\w)(\w)$/, '#$1$1$2$2$3$3') : value,
  )
  .matches(/^#[0-9a-f]{6}$/i);

const recordFields = {
  id: idSchema.required(),
  /** The id that the record had before "Add as copies". Absent on an original. */
  originId: idSchema,
  updatedAt: dateTimeSchema.required(),
};

export const cardSchema = object({
  ...recordFields,
  label: createTextSchema(MAX_CARD_LABEL_LENGTH).required(),
  description: createTextSchema(MAX_CARD_DESCRIPTION_LENGTH),
  imageHash: hashSchema.required(),
  audioHash: hashSchema,
  createdAt: dateTimeSchema.required(),
});

export const categorySchema = object({
  ...recordFields,
  name: createTextSchema(MAX_CATEGORY_NAME_LENGTH).required(),
  imageHash: hashSchema,
  audioHash: hashSchema,
  color: colorSchema,
  cardIds: uniqueIdsSchema.required(),
});

export const lessonSchema = object({
  ...recordFields,
  title: createTextSchema(MAX_LESSON_TITLE_LENGTH).required(),
  categoryIds: uniqueIdsSchema
    .min(MIN_LESSON_CATEGORY_COUNT)
    .max(MAX_LESSON_CATEGORY_COUNT)
    .required(),
  feedback: string().oneOf(['immediate', 'none']).required(),
  retryWrong: boolean().required(),
  excludedCardIds: uniqueIdsSchema,
  teachingOptions: teachingOptionsSchema.optional().default(undefined),
});

export type Card = InferType<typeof cardSchema>;
export type Category = InferType<typeof categorySchema>;
export type Lesson = InferType<typeof lessonSchema>;

export interface Library {
  cards: Card[];
  categories: Category[];
  lessons: Lesson[];
}
