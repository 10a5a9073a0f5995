import { uuid } from 'expo-modules-core';

/** A UUID from the system, since Hermes has no `crypto`. */
export function newId(): string {
  return uuid.v4();
}
