import type { Driver } from '../types/master-data.types';
import { isPlaceholder } from './placeholders';
import { searchKey } from './records';

type Person = Pick<Driver, 'fullName' | 'licenceNo'>;

/** The same for "DUPONT Jean" and "Jean Dupont". */
export const personKey = (fullName: string): string =>
  fullName
    .split(/[\s,.-]+/)
    .map(searchKey)
    .sort()
    .join('');

/** A number such as "none" matches nobody. */
export const isSameLicence = (one: string, other: string): boolean =>
  searchKey(one) === searchKey(other) && !isPlaceholder(one);

export const isSameName = (one: string, other: string): boolean =>
  searchKey(one) === searchKey(other) || personKey(one) === personKey(other);

/** Namesakes exist, and licence numbers are mistyped: only both together make the same driver. */
export const isSameDriver = (one: Person, other: Person): boolean =>
  isSameLicence(one.licenceNo, other.licenceNo) && isSameName(one.fullName, other.fullName);
