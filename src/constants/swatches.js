/** Preset background colors. Each `id` is a key under `swatches` in the locale file. */
export const SWATCHES = [
  { id: 'white', color: '#FFFFFF' },
  { id: 'gray', color: '#D9DBDE' },
  { id: 'black', color: '#000000' },
  { id: 'cream', color: '#F6EBD9' },
  { id: 'pink', color: '#F8B8C8' },
  { id: 'red', color: '#E5383B' },
  { id: 'orange', color: '#F77F2F' },
  { id: 'yellow', color: '#F7D046' },
  { id: 'green', color: '#3FA66B' },
  { id: 'lightBlue', color: '#A9D8F5' },
  { id: 'blue', color: '#2563D9' },
  { id: 'purple', color: '#7C5CD6' },
];
