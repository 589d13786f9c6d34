// A project's result in a square. A cut-out is shown whole; a full picture fills the square.

import { Image } from 'react-native';
import Checkerboard from './Checkerboard.js';

export default function ProjectThumbnail({ project, uri, size }) {
  const { kind, color } = project.background;
  const isCutout = project.status !== 'cropping' && (kind === 'none' || kind === 'color');
  return (
    <>
      <Checkerboard size={size} />
      <Image
        source={{ uri }}
        resizeMode={isCutout ? 'contain' : 'cover'}
        style={{ width: size, height: size, backgroundColor: color }}
      />
    </>
  );
}
