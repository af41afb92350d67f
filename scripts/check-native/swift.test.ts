import { expect, test } from 'vitest';
import { syntaxErrors } from './swift';

test('valid Swift has no syntax errors', () => {
  expect(syntaxErrors('func double(_ n: Int) -> Int {\n  n * 2\n}\n')).toEqual([]);
});

test.each(['print(max(1, 2)', 'let = 3', 'if n > {'])('"%s" is found', (statement) => {
  expect(syntaxErrors(`func broken() {\n  ${statement}\n}\n`)).not.toEqual([]);
});
