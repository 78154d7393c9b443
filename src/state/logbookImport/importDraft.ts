import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';

import { DATE_ORDERS } from '../../utils/logbookImport/cellDates';
import { DURATION_UNITS } from '../../utils/logbookImport/cellFigures';
import {
  type ImportChoices,
  suggestChoices,
  type Suggestion,
} from '../../utils/logbookImport/choices';
import {
  assignField,
  getFullHeading,
  matchColumns,
} from '../../utils/logbookImport/columnMatching';
import { IMPORT_FIELDS, type ImportField } from '../../utils/logbookImport/headings';
import { type LogbookFile, openLogbookFile } from '../../utils/logbookImport/logbookFile';
import { MAX_FILE_BYTES, type Refusal } from '../../utils/logbookImport/refusals';
import { CLOCK_ZONES } from '../../utils/time/clockTimes';
import type { FileService } from '../device/files';
import { createPersistedStore } from '../persistedStore';
import { useRuntime } from '../runtimeContext';

/** The file that is being previewed. Nothing of it has been saved. */
export interface ImportDraft {
  fileName: string;
  file: LogbookFile;
  suggestion: Suggestion;
  /** The pilot's own choices, which override the suggested ones. */
  answers: Partial<Omit<ImportChoices, 'fields'>>;
}

export const useImportDraft = create<ImportDraft | null>(() => null);

/** How the last imported file was read. A later copy must be read alike to find its duplicates. */
const useLastChoices = createPersistedStore({
  key: 'importChoices',
  scope: 'account',
  schema: z.object({
    headerKey: z.string().nullable(),
    corrections: z.array(
      z.object({ columnIndex: z.number(), field: z.enum(IMPORT_FIELDS).nullable() }),
    ),
    answers: z
      .object({
        dateOrder: z.enum(DATE_ORDERS),
        durationUnit: z.enum(DURATION_UNITS),
        clockZone: z.enum(CLOCK_ZONES),
        assumesOneLanding: z.boolean(),
      })
      .partial(),
  }),
  initialState: { headerKey: null, corrections: [], answers: {} },
});

function getHeaderKey(file: LogbookFile): string {
  return file.columns.map(getFullHeading).join('\t');
}

export function rememberChoices({ file, suggestion, answers }: ImportDraft): void {
  const matchedFields = matchColumns(file.columns);
  const corrections = suggestion.choices.fields
    .map((field, columnIndex) => ({ columnIndex, field }))
    .filter(({ columnIndex, field }) => field !== matchedFields[columnIndex]);
  useLastChoices.setState({ headerKey: getHeaderKey(file), corrections, answers });
}

function createDraft(fileName: string, file: LogbookFile): ImportDraft {
  const lastChoices = useLastChoices.getState();
  if (lastChoices.headerKey !== getHeaderKey(file)) {
    return { fileName, file, suggestion: suggestChoices(file), answers: {} };
  }
  const correctedFields = lastChoices.corrections.reduce(
    (fields, { columnIndex, field }) => assignField(fields, columnIndex, field),
    matchColumns(file.columns),
  );
  const suggestion = suggestChoices(file, correctedFields);
  const answers = { ...lastChoices.answers };
  // A date that proves the order overrides the earlier answer.
  if (!suggestion.openQuestions.dateOrder) delete answers.dateOrder;
  return { fileName, file, suggestion, answers };
}

export function setImportDraft(draft: ImportDraft | null): void {
  useImportDraft.setState(draft, true);
}

export function updateAnswers(draft: ImportDraft, answers: ImportDraft['answers']): void {
  setImportDraft({ ...draft, answers: { ...draft.answers, ...answers } });
}

export function setColumnField(
  draft: ImportDraft,
  columnIndex: number,
  field: ImportField | null,
): void {
  const fields = assignField(draft.suggestion.choices.fields, columnIndex, field);
  setImportDraft({ ...draft, suggestion: suggestChoices(draft.file, fields) });
}

async function pickLogbookFile(files: FileService): Promise<ImportDraft | Refusal | null> {
  const pickedFile = await files.pickFile();
  if (!pickedFile) return null;
  if (pickedFile.sizeBytes > MAX_FILE_BYTES) return { refusalReason: 'tooLarge' };
  const file = openLogbookFile(await pickedFile.readBytes());
  if ('refusalReason' in file) return file;
  return createDraft(pickedFile.name, file);
}

/** Resolves to null if the pilot closes the picker. */
export function usePickLogbookFileMutation(): UseMutationResult<
  ImportDraft | Refusal | null,
  Error,
  void
> {
  const { files } = useRuntime().services;
  return useMutation({ mutationFn: () => pickLogbookFile(files) });
}
