import union from 'lodash/union';
import unionWith from 'lodash/unionWith';

import type { Student } from './schemas';
import { isSameName } from './studentIdentity';

/** The id and the name that a student has on another device. */
type Alias = Pick<Student, 'id' | 'name'>;

/** Records the parts of an alias that differ from the student's own id and name. */
export function addAlias(student: Student, { id, name }: Alias): Student {
  const result = { ...student };
  if (id !== student.id) result.aliasIds = union(student.aliasIds, [id]);
  if (!isSameName(name, student.name)) {
    result.aliasNames = unionWith(student.aliasNames, [name], isSameName);
  }
  return result;
}

/** Returns `target` with every id and name of `source` as an alias. */
export function mergeAliases(target: Student, source: Student): Student {
  const aliasIds = union(target.aliasIds, source.aliasIds);
  const aliasNames = unionWith(target.aliasNames, source.aliasNames, isSameName);
  return addAlias({ ...target, aliasIds, aliasNames }, source);
}

export function removeAlias(student: Student, { id, name }: Alias): Student {
  const result = { ...student };
  result.aliasIds &&= result.aliasIds.filter((aliasId) => aliasId !== id);
  result.aliasNames &&= result.aliasNames.filter((aliasName) => !isSameName(aliasName, name));
  return result;
}
