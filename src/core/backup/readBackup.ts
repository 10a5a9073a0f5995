import * as z from 'zod/mini';
import { Failure } from '../errors/failure';
import { checkShiftCount } from '../files/limits';
import { mapInSlices, type OnProgress } from '../lists/slices';
import { formatCount } from '../text/text';
import { BACKUP_FORMAT_VERSION, type Backup } from './backup';
import {
  checkRecord,
  goalSchema,
  jobSchema,
  preferencesSchema,
  shiftSchema,
  timestampSchema,
} from './recordSchemas';

const versionSchema = z.object({ formatVersion: z.int() });
const list = z.custom<unknown[]>(Array.isArray);
const outlineSchema = z.object({
  exportedAt: timestampSchema,
  settings: preferencesSchema,
  jobs: list,
  shifts: list,
  goals: list,
});

function refuse(cause: string): never {
  throw new Failure('invalidBackup', cause);
}

function parseJson(text: string): unknown {
  // trimStart also takes off a BOM.
  const json = text.trimStart();
  if (!json.startsWith('{'))
    refuse(json ? 'It was not made by Export backup' : 'It is empty');
  try {
    return JSON.parse(json);
  } catch {
    return refuse('It is damaged or cut short');
  }
}

function readRecords<Item extends { id: string }>(
  noun: string,
  schema: z.ZodMiniType<Item>,
  inputs: unknown[],
  onProgress?: OnProgress,
): Promise<Item[]> {
  const ids = new Set<string>();
  return mapInSlices(
    inputs,
    (input, index) => {
      const checked = checkRecord(schema, input);
      if (
        checked.fault === undefined &&
        ids.size < ids.add(checked.value.id).size
      )
        return checked.value;
      return refuse(
        `${noun} ${formatCount(index + 1)} has ${checked.fault ?? 'the same id as an earlier one'}`,
      );
    },
    onProgress,
  );
}

/** Checks every record. Rejects with a failure that names the first fault. */
export async function readBackup(
  text: string,
  onProgress?: OnProgress,
): Promise<Backup> {
  const file = parseJson(text);
  const version = checkRecord(versionSchema, file);
  if (version.fault !== undefined) refuse('It has no format version');
  if (version.value.formatVersion > BACKUP_FORMAT_VERSION)
    refuse('Made by a newer version of Apronbook');
  const outline = checkRecord(outlineSchema, file);
  if (outline.fault !== undefined) refuse(`It has ${outline.fault}`);

  const { exportedAt, settings, jobs, goals, shifts } = outline.value;
  checkShiftCount(shifts.length);
  return {
    exportedAt,
    preferences: settings,
    jobs: await readRecords('Job', jobSchema, jobs),
    goals: await readRecords('Goal', goalSchema, goals),
    shifts: await readRecords('Shift', shiftSchema, shifts, onProgress),
  };
}
