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

export function removeAlias(student: Student, { id, name }: Alias): Student {
  const result = { ...student };
  result.aliasIds &&= result.aliasIds.filter((aliasId) => aliasId !== id);
  result.aliasNames &&= result.aliasNames.filter((aliasName) => !isSameName(aliasName, name));
  return result;
}
