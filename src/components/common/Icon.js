// A decorative icon: an Ionicons glyph, or one of our own outlines drawn on the same 512 grid.

import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const CUSTOM_ICON_PATHS = {
  eraser:
    'M164 440 62 338a34 34 0 0 1 0-48L282 70a34 34 0 0 1 48 0l120 120a34 34 0 0 1 0 48L248 440M164 440h276M156 196l168 168',
  lasso:
    'M150 322C88 296 48 252 48 202 48 121 141 56 256 56s208 65 208 146-93 146-208 146q-20 0-39-3M212 356a42 42 0 1 1-84 0 42 42 0 0 1 84 0M166 398c0 36-22 58-58 66',
  'magic-brush':
    'M452 76a38 38 0 0 0-54 0L222 296l42 42 188-208a38 38 0 0 0 0-54M190 336c-34 0-58 27-58 60 0 24-24 40-44 44 19 19 50 28 80 28 45 0 82-32 82-72 0-33-27-60-60-60M132 52l22 58 58 22-58 22-22 58-22-58-58-22 58-22z',
};

export default function Icon({ name, color, size = 22 }) {
  const path = CUSTOM_ICON_PATHS[name];
  return (
    <View aria-hidden>
      {path ? (
        <Svg width={size} height={size} viewBox="0 0 512 512">
          <Path
            d={path}
            fill="none"
            stroke={color}
            strokeWidth={32}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}
