import * as fc from 'fast-check';
import { convertHexToHsv, convertHsvToHex, parseHexColor } from '../../src/utils/color.js';
import { assertProperty } from '../engine/support/arbitraries.js';

test.each(['#FF0000', 'ff0000', '#f00', ' #ff 00 00 '])('parseHexColor accepts %j', (text) => {
  expect(parseHexColor(text)).toBe('#FF0000');
});

test.each(['', '#', 'red', '#FF00', '#FF00000', '##F00', '#GG0000'])(
  'parseHexColor rejects %j',
  (text) => {
    expect(parseHexColor(text)).toBeNull();
  },
);

test('convertHsvToHex converts a known color', () => {
  expect(convertHsvToHex({ hue: 210, saturation: 2 / 3, value: 0.6 })).toBe('#336699');
});

test('every color survives a round trip through HSV', () => {
  assertProperty(fc.integer({ min: 0, max: 0xffffff }), (rgb) => {
    const hex = `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`;

    expect(convertHsvToHex(convertHexToHsv(hex))).toBe(hex);
  });
});
