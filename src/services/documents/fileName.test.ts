import {fileName} from './fileName';

test.each([
  ['Bergkäse 🧀 1', 'Bergkäse 🧀 1.png'],
  ['../../etc/50% "raw"?\n#2', 'etc 50 raw 2.png'],
  ['..', 'cheese.png'],
  ['🧀'.repeat(70), `${'🧀'.repeat(60)}.png`],
])('%j becomes the file %j', (title, name) => expect(fileName(title, 'png')).toBe(name));
