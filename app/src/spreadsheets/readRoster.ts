import {
  IMPORT_LIMITS,
  layOutSheets,
  Refusal,
  refuse,
  type Grid,
  type Problem,
  type RosterSheet,
} from '@takhti/domain';
import type { PickedFile } from '../services/types';
import { readText } from './readText';
import { readWorkbook } from './readWorkbook';

const PICTURE_NAME = /\.(jpe?g|png|hei[cf]|webp|gif|pdf)$/i;
const ZIP = [0x50, 0x4b, 0x03, 0x04];
// Both the old Excel format and a locked .xlsx come in this container.
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

async function gridsOf(source: PickedFile | string): Promise<Grid[]> {
  if ((typeof source === 'string' ? source.length : source.size) > IMPORT_LIMITS.fileBytes)
    refuse('fileTooLarge');
  if (typeof source === 'string') return [readText(source)];
  if (PICTURE_NAME.test(source.name)) refuse('fileIsPicture');

  const bytes = await source.read();
  const startsWith = (signature: number[]) => signature.every((byte, index) => bytes[index] === byte);
  if (startsWith(COMPOUND_FILE)) refuse(/\.xls$/i.test(source.name) ? 'oldExcelFile' : 'lockedWorkbook');
  return startsWith(ZIP)
    ? readWorkbook(bytes)
    : [readText(new TextDecoder('utf-8', { fatal: true }).decode(bytes))];
}

/** Reads a file or pasted rows on the device, so that columns we have no use for never leave it. */
export async function readRoster(source: PickedFile | string): Promise<RosterSheet[] | Problem> {
  try {
    return layOutSheets(await gridsOf(source));
  } catch (error) {
    return error instanceof Refusal ? error.problem : { code: 'fileUnreadable' };
  }
}
