import { api } from '@/shared/api';

// Long enough for a photo over a restaurant's poor signal.
const UPLOAD_TIMEOUT_MS = 90_000;

/** @returns {Promise<string>} The scan's id. */
export async function uploadScan(file, context, onProgress) {
  const form = new FormData();
  form.append('context', JSON.stringify(context));
  form.append('image', file);
  const { data } = await api.post('/scans', form, {
    // Without it, axios labels the body as URL-encoded on a phone. Both platforms add the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress),
  });
  return data.id;
}

export const fetchScan = async (id) => (await api.get(`/scans/${id}`)).data;
