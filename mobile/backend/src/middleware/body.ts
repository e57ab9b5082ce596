import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@quadhop/contract';
import express, { type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';

const parseJson = promisify(express.json({ limit: LIMITS.bodyBytes }));
const parseForm = promisify(
  multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 } }).single('photo'),
);

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return request.body ?? {};
}

export async function readPhoto(request: Request, response: Response): Promise<Buffer> {
  const unreadable = () => new Refusal('invalid', { message: 'Send a form with one file, named “photo”' });
  await parseForm(request, response).catch((error: unknown) => {
    const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
    const message = `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB`;
    throw tooLarge ? new Refusal('too_large', { message }) : unreadable();
  });
  if (!request.file) throw unreadable();
  return request.file.buffer;
}
