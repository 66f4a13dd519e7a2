import sharp from 'sharp';

const LONG_SIDE_PX = 1920;

/** An upright JPEG on white, sized for a tablet. sharp writes no metadata, so the location goes too. */
export const libraryImage = (bytes: Uint8Array): Promise<Uint8Array> =>
  // Cameras write files that raise harmless warnings; errors and truncation are what count as damage.
  sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(LONG_SIDE_PX, LONG_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82, chromaSubsampling: '4:4:4' })
    .toBuffer();
