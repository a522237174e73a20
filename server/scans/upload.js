import { once } from 'node:events';
import sharp from 'sharp';
import { contextSchema } from '#core/assistant/context.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '#core/menus/limits.js';
import { ApiError, badRequest } from '../http/errors.js';
import { validate } from '../http/validation.js';

const MAX_CONTEXT_BYTES = 1024 * 1024;
const FORM_OVERHEAD_BYTES = 4096;
// Scaling holds hundreds of rows at once, which takes gigabytes for a strip that is millions of pixels wide.
const MAX_SIDE_PIXELS = 20_000;
const FORMATS = ['jpeg', 'png', 'webp'];

export const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, fieldSize: MAX_CONTEXT_BYTES + 1, files: 2, parts: 4 };

const tooLarge = (part, limit) => new ApiError(413, 'too_large', `${part}: The limit is ${limit}.`);
const photoTooHeavy = () => tooLarge('image', `${MAX_PHOTO_MEGABYTES} MB`);
const contextTooHeavy = () => tooLarge('context', '1 MiB');

async function checkPhoto(photo) {
  // Only the header is read here. A file that breaks off later fails as a scan.
  const { format, width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  if (!FORMATS.includes(format))
    throw new ApiError(400, 'not_an_image', 'image: This is not a JPEG, PNG or WebP image.');
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw tooLarge('image', `${MAX_PHOTO_MEGAPIXELS} megapixels`);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) throw tooLarge('image', `${MAX_SIDE_PIXELS} pixels a side`);
}

function jsonIn(sent) {
  // A part that is labelled as JSON arrives parsed.
  if (typeof sent !== 'string' && !Buffer.isBuffer(sent)) return sent;
  if (Buffer.byteLength(sent) > MAX_CONTEXT_BYTES) throw contextTooHeavy();
  try {
    return JSON.parse(sent);
  } catch {
    throw badRequest('context: This is not JSON.');
  }
}

/** Gives up at the limit, where `toBuffer` would wait for the rest of the file. */
async function readFilePart(part) {
  const bytes = part.file.truncated || (await Promise.race([part.toBuffer(), once(part.file, 'limit')]));
  if (part.file.truncated) throw part.fieldname === 'context' ? contextTooHeavy() : photoTooHeavy();
  return bytes;
}

async function readParts(request) {
  const parts = new Map();
  try {
    for await (const part of request.parts({ throwFileSizeLimit: false })) {
      parts.set(part.fieldname, part.file ? await readFilePart(part) : part.value);
    }
  } catch (error) {
    throw error.statusCode === 413 ? error : badRequest('body: The form could not be read.');
  }
  return parts;
}

/** The `image` and `context` of a multipart request, or a refusal that names which of them is wrong. */
export async function readUpload(request) {
  if (!request.isMultipart()) throw badRequest('body: Send multipart/form-data with the parts context and image.');
  if (request.headers['content-length'] > MAX_PHOTO_BYTES + MAX_CONTEXT_BYTES + FORM_OVERHEAD_BYTES)
    throw photoTooHeavy();

  const parts = await readParts(request);
  const photo = parts.get('image');
  if (!Buffer.isBuffer(photo) || photo.length === 0) throw badRequest('image: No file was sent, or it is empty.');
  await checkPhoto(photo);
  const sent = jsonIn(parts.get('context') ?? {});
  const { value: context, error } = validate(contextSchema, sent, (path) => (path ? `context.${path}` : 'context'));
  if (error) throw error;
  return { photo, context };
}
