import sharp from 'sharp';
import { contextSchema } from '#core/assistant/context.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from '#core/menus/limits.js';
import { ApiError } from '../http/errors.js';

const MAX_CONTEXT_BYTES = 1024 * 1024;
const FORMATS = ['jpeg', 'png', 'webp'];

export const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, fieldSize: MAX_CONTEXT_BYTES, parts: 4 };

const tooLarge = (limit) => new ApiError(413, 'too_large', `image: The limit is ${limit}.`);
const badRequest = (message) => new ApiError(400, 'bad_request', message);

async function checkPhoto(photo) {
  // Only the header is read here. A file that breaks off later fails as a scan.
  const { format, width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(() => ({}));
  if (!FORMATS.includes(format))
    throw new ApiError(400, 'not_an_image', 'image: This is not a JPEG, PNG or WebP image.');
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw tooLarge(`${MAX_PHOTO_MEGAPIXELS} megapixels`);
}

function parseContext(sent) {
  let json = sent;
  try {
    // A part that is labelled as JSON arrives parsed.
    if (typeof sent === 'string' || Buffer.isBuffer(sent)) json = JSON.parse(sent);
  } catch {
    throw badRequest('context: This is not JSON.');
  }
  const { data, error } = contextSchema.safeParse(json);
  if (error) throw badRequest(`${['context', ...error.issues[0].path].join('.')}: ${error.issues[0].message}`);
  return data;
}

async function readParts(request) {
  const parts = new Map();
  try {
    for await (const part of request.parts({ throwFileSizeLimit: false })) {
      parts.set(part.fieldname, part.file ? await part.toBuffer() : part.value);
      if (part.file?.truncated) throw tooLarge(`${MAX_PHOTO_MEGABYTES} MB`);
    }
  } catch (error) {
    throw error.statusCode ? error : badRequest('body: The form could not be read.');
  }
  return parts;
}

/** The `image` and `context` of a multipart request, or a refusal that names which of them is wrong. */
export async function readUpload(request) {
  if (!request.isMultipart()) throw badRequest('body: Send multipart/form-data with the parts context and image.');
  if (request.headers['content-length'] > MAX_PHOTO_BYTES + MAX_CONTEXT_BYTES)
    throw tooLarge(`${MAX_PHOTO_MEGABYTES} MB`);

  const parts = await readParts(request);
  const photo = parts.get('image');
  if (!Buffer.isBuffer(photo) || photo.length === 0) throw badRequest('image: No file was sent, or it is empty.');
  await checkPhoto(photo);
  return { photo, context: parseContext(parts.get('context') ?? {}) };
}
