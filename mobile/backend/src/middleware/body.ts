import { promisify } from 'node:util';
import { LIMITS, Refusal } from '@quadhop/contract';
import express, { type Request, type RequestHandler, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { bodyTooLarge } from './errors';

type Parser = (request: Request, response: Response) => Promise<void>;

/** The parsers read a body to its end before they refuse it. This refuses as soon as its size is known. */
const limited =
  (bytes: number, tooLarge: () => Refusal, parse: Parser): Parser =>
  (request, response) => {
    const announced = request.headers['content-length'];
    if (announced) return Number(announced) > bytes ? Promise.reject(tooLarge()) : parse(request, response);
    return new Promise((resolve, reject) => {
      let received = 0;
      request.on('data', function count(chunk: Buffer) {
        received += chunk.length;
        if (received <= bytes) return;
        request.off('data', count);
        reject(tooLarge());
      });
      parse(request, response).then(resolve, reject);
    });
  };

const photoUnreadable = () => new Refusal('invalid', { message: 'Send a form with one file, named “photo”' });
const photoTooLarge = () =>
  new Refusal('too_large', { message: `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB` });

const limit = LIMITS.bodyBytes;
const parseJson = limited(limit, bodyTooLarge, promisify(express.json({ limit })));
const parseForm = limited(limit, bodyTooLarge, promisify(express.urlencoded({ limit })));

const parseMultipart = promisify(
  multer({ limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 } }).single('photo'),
);
const parsePhoto = limited(LIMITS.photoBytes + limit, photoTooLarge, (request, response) =>
  parseMultipart(request, response).catch((error: unknown) => {
    throw error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? photoTooLarge()
      : photoUnreadable();
  }),
);

export async function readJson(request: Request, response: Response): Promise<unknown> {
  await parseJson(request, response);
  return request.body ?? {};
}

export async function readPhoto(request: Request, response: Response): Promise<Buffer> {
  await parsePhoto(request, response);
  if (!request.file) throw photoUnreadable();
  return request.file.buffer;
}

/** Puts the fields of a page's form in `request.body`. */
export const readForm: RequestHandler = async (request, response, next) => {
  await parseForm(request, response);
  next();
};
