import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@quadhop/contract';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { bodyTooLarge } from './errors';

const parseJson = promisify(express.json({ limit: LIMITS.bodyBytes }));
const parseForm = promisify(
  multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 } }).single('photo'),
);

/** Both parsers read a whole body before they refuse it, so a length that is announced is refused first. */
const announcesOver = (request: Request, bytes: number) => Number(request.headers['content-length']) > bytes;

export async function readJson(request: Request, response: Response): Promise<unknown> {
  if (announcesOver(request, LIMITS.bodyBytes)) throw bodyTooLarge();
  await parseJson(request, response);
  return request.body ?? {};
}

export async function readPhoto(request: Request, response: Response): Promise<Buffer> {
  const unreadable = () => new Refusal('invalid', { message: 'Send a form with one file, named “photo”' });
  const tooLarge = () =>
    new Refusal('too_large', { message: `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB` });
  if (announcesOver(request, LIMITS.photoBytes + LIMITS.bodyBytes)) throw tooLarge();
  await parseForm(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : unreadable();
  });
  if (!request.file) throw unreadable();
  return request.file.buffer;
}
