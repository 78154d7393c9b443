import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';

import {
  type ImportChoices,
  suggestChoices,
  type Suggestion,
} from '../../utils/logbookImport/choices';
import { assignField } from '../../utils/logbookImport/columnMatching';
import type { ImportField } from '../../utils/logbookImport/headings';
import { type LogbookFile, openLogbookFile } from '../../utils/logbookImport/logbookFile';
import { MAX_FILE_BYTES, type Refusal } from '../../utils/logbookImport/refusals';
import type { FileService } from '../device/files';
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
  return { fileName: pickedFile.name, file, suggestion: suggestChoices(file), answers: {} };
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
