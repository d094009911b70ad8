// Renders every icon from assets/logo.svg: a cup under a roof.
import sharp from 'sharp';
import { colors } from '../src/theme/tokens';

const ICONS = [
  { file: 'assets/icon.png', size: 1024, logoScale: 0.9, cornerRadius: 0 },
  { file: 'assets/splash.png', size: 512, logoScale: 0.9, cornerRadius: 0.24 },
  { file: 'assets/mark.png', size: 192, logoScale: 0.9, cornerRadius: 0.24 },
  { file: 'public/link-preview.png', size: 400, logoScale: 0.9, cornerRadius: 0 },
  // Android masks everything outside the central two thirds and supplies the background.
  { file: 'assets/adaptive-icon.png', size: 1024, logoScale: 0.62, cornerRadius: 0, fill: 'none' },
];

for (const { file, size, logoScale, cornerRadius, fill = colors.action } of ICONS) {
  const background = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${size * cornerRadius}" fill="${fill}"/></svg>`;
  void sharp('assets/logo.svg')
    .resize(Math.round(size * logoScale))
    .toBuffer()
    .then((logo) =>
      sharp(Buffer.from(background))
        .composite([{ input: logo }])
        .png({ palette: true })
        .toFile(file),
    );
}
