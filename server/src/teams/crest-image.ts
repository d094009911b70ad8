import { DomainError } from '@vilacopa/engine/errors';
import { LIMITS } from '@vilacopa/engine/model';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';

// Only these decoders receive uploaded bytes; SVG, TIFF and the rest stay disabled.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
});

function createTooLargeError(): DomainError {
  return new DomainError('crest_too_large', {
    megabytes: LIMITS.crestBytes.max / 1024 ** 2,
    megapixels: LIMITS.crestPixels.max / 1_000_000,
  });
}

function throwInvalidImage(): never {
  throw new DomainError('crest_invalid');
}

export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: LIMITS.crestBytes.max, files: 1, parts: 5 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(throwInvalidImage);
  if (part?.fieldname !== 'file') throwInvalidImage();
  const content = await part.toBuffer().catch(throwInvalidImage);
  if (part.file.truncated) throw createTooLargeError();
  if (content.length === 0) throwInvalidImage();
  return content;
}

/** Re-encodes as WebP, which keeps transparency and drops EXIF data such as the GPS position. */
export async function encodeCrest(upload: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > LIMITS.crestPixels.max) throw createTooLargeError();
  const sideLength = LIMITS.crestSidePixels.max;
  return sharp(upload)
    .autoOrient()
    .resize(sideLength, sideLength, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 85 })
    .toBuffer()
    .catch(throwInvalidImage);
}
