import { formatCount } from "../../../../domain/format";
import {
  BYTES_PER_MEGABYTE,
  MAX_DOCUMENT_OCR_PAGE_COUNT,
  MAX_DOCUMENT_PAGE_COUNT,
  MAX_DOCUMENT_TEXT_LENGTH,
  MAX_UNZIPPED_DOCX_BYTES,
} from "../../../../domain/limits";
import { UnreadableFileError } from "../mediaErrors";

export function createPasswordError(): UnreadableFileError {
  return new UnreadableFileError(
    "password-protected",
    "document is encrypted",
    "This document is password-protected, so its text can't be read. Add a copy without the password.",
  );
}

export function createMislabelledError(typeName: string): UnreadableFileError {
  return new UnreadableFileError(
    "mislabelled",
    `content is not ${typeName}`,
    `This file is named as ${typeName} but isn't one. Open it in the app that made it and save it as ${typeName}.`,
  );
}

/** Parsers quote the input in their messages, so only the error's name is kept. */
export function createDamagedError(cause: unknown): UnreadableFileError {
  if (cause instanceof UnreadableFileError) return cause;
  return new UnreadableFileError(
    "damaged",
    `parsing failed with ${cause instanceof Error ? cause.name : typeof cause}`,
    "This document is damaged, so its text can't be read. Download or save it again, then add the new copy.",
  );
}

export function createTooComplexError(exceededLimit: string): UnreadableFileError {
  return createOverLimitError(
    `parsing exceeds ${exceededLimit}`,
    "This PDF unpacks to more than Tuckaway can read.",
  );
}

export function validatePageCount(pageCount: number): void {
  if (pageCount <= MAX_DOCUMENT_PAGE_COUNT) return;
  throw createOverLimitError(
    `pageCount=${pageCount} exceeds MAX_DOCUMENT_PAGE_COUNT=${MAX_DOCUMENT_PAGE_COUNT}`,
    `This PDF has ${formatCount(pageCount, "page")}, and Tuckaway reads up to ${MAX_DOCUMENT_PAGE_COUNT}.`,
  );
}

export function validateOcrPageCount(pageCount: number): void {
  if (pageCount <= MAX_DOCUMENT_OCR_PAGE_COUNT) return;
  throw createOverLimitError(
    `pageCount=${pageCount} exceeds MAX_DOCUMENT_OCR_PAGE_COUNT=${MAX_DOCUMENT_OCR_PAGE_COUNT}`,
    `This PDF has ${pageCount} scanned pages, and Tuckaway reads up to ${MAX_DOCUMENT_OCR_PAGE_COUNT}.`,
  );
}

export function validateTextLength(textLength: number): void {
  if (textLength <= MAX_DOCUMENT_TEXT_LENGTH) return;
  throw createOverLimitError(
    `textLength=${textLength} exceeds MAX_DOCUMENT_TEXT_LENGTH=${MAX_DOCUMENT_TEXT_LENGTH}`,
    `This document is longer than the ${formatCount(MAX_DOCUMENT_TEXT_LENGTH, "character")} that Tuckaway reads.`,
  );
}

export function validateUnzippedSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_UNZIPPED_DOCX_BYTES) return;
  throw createOverLimitError(
    `sizeBytes=${sizeBytes} exceeds MAX_UNZIPPED_DOCX_BYTES=${MAX_UNZIPPED_DOCX_BYTES}`,
    `This document unpacks to more than the ${MAX_UNZIPPED_DOCX_BYTES / BYTES_PER_MEGABYTE} MB that Tuckaway reads.`,
  );
}

function createOverLimitError(message: string, limitSentence: string): UnreadableFileError {
  const userMessage = `${limitSentence} Split it into smaller files and add those.`;
  return new UnreadableFileError("over-limit", message, userMessage);
}
