import sharp from 'sharp';
import { expectErrorCode } from '../support/describe-backends';
import { setUpTestServer } from '../support/test-server';

const server = setUpTestServer();
let driver;
let team;
beforeAll(async () => {
  ({ driver, home: team } = await server.createScheduledMatch());
});

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: { r: 200, g: 0, b: 0, alpha: 0.5 } } });
const uploadCrest = (content) =>
  driver.api.uploadCrest({ params: team, file: new Blob([content]) });
const getPublicCrestUrl = async () =>
  (await driver.getView()).teams.find(({ id }) => id === team.id).crestUrl;

describe('an uploaded picture', () => {
  let response;
  let metadata;
  beforeAll(async () => {
    await uploadCrest(
      await createImage(1024, 600)
        .withExif({ IFD0: { Artist: 'Marta' } })
        .png()
        .toBuffer(),
    );
    response = await fetch(await getPublicCrestUrl());
    metadata = await sharp(Buffer.from(await response.arrayBuffer())).metadata();
  });

  test('is resized to 512 px and keeps its transparency', () => {
    expect(metadata).toMatchObject({ width: 512, height: 300, hasAlpha: true });
  });

  test('loses its metadata', () => {
    expect(metadata.exif).toBeUndefined();
  });

  test('is served as immutable', () => {
    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  });
});

test.each([
  ['text', async () => 'not a picture', 'crest_invalid'],
  ['an empty file', async () => '', 'crest_invalid'],
  [
    'an SVG',
    async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    'crest_invalid',
  ],
  [
    'a truncated PNG',
    async () => (await createImage(600, 600).png().toBuffer()).subarray(0, 200),
    'crest_invalid',
  ],
  ['more than 5 MB', async () => Buffer.alloc(5 * 1024 * 1024 + 1), 'crest_too_large'],
  ['more than 25 megapixels', () => createImage(5001, 5000).png().toBuffer(), 'crest_too_large'],
])('uploading %s is rejected and keeps the old crest', async (_, createContent, expectedCode) => {
  const { crestUrl } = await uploadCrest(await createImage(10, 10).jpeg().toBuffer());
  await expectErrorCode(uploadCrest(await createContent()), expectedCode);
  expect(await getPublicCrestUrl()).toBe(crestUrl);
});
