// The stored form of a project. docs/stored-format.md describes each field.

import * as v from 'valibot';
import {
  DEFAULT_ADJUSTMENTS,
  DEFAULT_BACKGROUND,
  DEFAULT_SUBJECT_TRANSFORM,
} from '../../constants/defaults.js';
import { ADJUSTMENT_RANGES, SUBJECT_SCALE_RANGE } from '../../constants/limits.js';
import { AppError, ErrorCode } from '../../utils/AppError.js';
import { createIntegerSchema, createJsonSchema } from './schemas.js';

const FORMAT_VERSION = 1;
const RECORD_KEY_PREFIX = 'project:';

// AsyncStorage on iOS writes a value of more than 1024 characters atomically to its own file. It
// is not atomic when a shorter value replaces such a value, so every record is padded to this length.
const MIN_RECORD_LENGTH = 1025;

const finiteNumber = v.pipe(v.number(), v.finite());
const timestamp = v.pipe(v.string(), v.isoTimestamp());
const nonEmptyString = v.pipe(v.string(), v.nonEmpty());
const hexColor = v.pipe(v.string(), v.hexColor());

const backgroundEntries = {
  color: v.nullable(hexColor),
  bundledId: v.nullable(nonEmptyString),
  imageUri: v.null(),
};

const backgroundSchema = v.variant('kind', [
  v.object({ kind: v.literal('none'), ...backgroundEntries }),
  v.object({ kind: v.literal('color'), ...backgroundEntries, color: hexColor }),
  v.object({ kind: v.literal('bundled'), ...backgroundEntries, bundledId: nonEmptyString }),
  v.object({ kind: v.literal('image'), ...backgroundEntries, imageUri: nonEmptyString }),
]);

const adjustmentsSchema = v.object(
  Object.fromEntries(
    Object.entries(ADJUSTMENT_RANGES).map(([name, range]) => [name, createIntegerSchema(range)]),
  ),
);

const subjectTransformSchema = v.object({
  x: finiteNumber,
  y: finiteNumber,
  scale: v.pipe(
    v.number(),
    v.minValue(SUBJECT_SCALE_RANGE.min),
    v.maxValue(SUBJECT_SCALE_RANGE.max),
  ),
  rotation: finiteNumber,
});

const recordSchema = v.pipe(
  v.object({
    version: v.literal(FORMAT_VERSION),
    id: nonEmptyString,
    createdAt: timestamp,
    updatedAt: timestamp,
    sourceUri: nonEmptyString,
    workingUri: v.nullable(nonEmptyString),
    maskUri: v.nullable(nonEmptyString),
    thumbnailUri: nonEmptyString,
    cropPath: v.nullable(v.array(v.object({ x: finiteNumber, y: finiteNumber }))),
    adjustments: adjustmentsSchema,
    background: backgroundSchema,
    subjectTransform: subjectTransformSchema,
    status: v.picklist(['cropping', 'editing', 'ready']),
  }),
  v.check(
    ({ status, workingUri, maskUri }) =>
      status === 'cropping' || (workingUri !== null && maskUri !== null),
    'workingUri and maskUri must be set unless status is "cropping"',
  ),
);

const recordTextSchema = createJsonSchema(recordSchema);

export function getRecordKey(projectId) {
  return RECORD_KEY_PREFIX + projectId;
}

/** Returns the id of every project that has a record, without reading the records. */
export async function listRecordIds(storage) {
  const keys = await storage.listKeys();
  return keys
    .filter((key) => key.startsWith(RECORD_KEY_PREFIX))
    .map((key) => key.slice(RECORD_KEY_PREFIX.length));
}

export function serializeRecord(record) {
  return JSON.stringify(record).padEnd(MIN_RECORD_LENGTH);
}

/** Throws DAMAGED_PROJECT unless `text` is a valid record of `projectId`. */
export function parseRecord(projectId, text) {
  const { success, output, issues } = v.safeParse(recordTextSchema, text);
  if (success && output.id === projectId) return output;
  const reason = success ? `it has id=${output.id}` : v.summarize(issues);
  throw new AppError(
    ErrorCode.DAMAGED_PROJECT,
    `Invalid record for projectId=${projectId}: ${reason}`,
  );
}

/** Returns the fields of a new project. It becomes a valid record through `updateRecord`. */
export function createDraftRecord(projectId) {
  return {
    version: FORMAT_VERSION,
    id: projectId,
    createdAt: new Date().toISOString(),
    workingUri: null,
    maskUri: null,
    cropPath: null,
    adjustments: DEFAULT_ADJUSTMENTS,
    background: DEFAULT_BACKGROUND,
    subjectTransform: DEFAULT_SUBJECT_TRANSFORM,
    status: 'cropping',
  };
}

/**
 * Returns `record` with `fields` and the new `filePaths` (by file role) applied. Throws a
 * ValiError if the result is invalid, so a record that cannot be loaded is never stored.
 */
export function updateRecord(record, fields, filePaths) {
  const {
    cropPath = record.cropPath,
    adjustments = record.adjustments,
    background = record.background,
    subjectTransform = record.subjectTransform,
    status = record.status,
  } = fields;
  const imageUri = filePaths.background ?? record.background.imageUri;
  return v.parse(recordSchema, {
    ...record,
    updatedAt: new Date().toISOString(),
    sourceUri: filePaths.source ?? record.sourceUri,
    workingUri: filePaths.working ?? record.workingUri,
    maskUri: filePaths.mask ?? record.maskUri,
    thumbnailUri: filePaths.thumbnail ?? record.thumbnailUri,
    cropPath,
    adjustments,
    background: {
      ...DEFAULT_BACKGROUND,
      ...background,
      imageUri: background.kind === 'image' ? imageUri : null,
    },
    subjectTransform,
    status,
  });
}

export function getReferencedPaths(record) {
  const { sourceUri, workingUri, maskUri, thumbnailUri, background } = record;
  return [sourceUri, workingUri, maskUri, thumbnailUri, background.imageUri].filter(Boolean);
}
