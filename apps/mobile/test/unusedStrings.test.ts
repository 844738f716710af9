import path from 'node:path';
import ts from 'typescript';
import { stringPairs } from './support/stringPairs';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Lists the strings that the app's source can produce. A template gives one for each value that its types allow. */
function listSourceStrings() {
  const { config } = ts.readConfigFile(path.join(PROJECT_DIRECTORY, 'tsconfig.json'), ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    PROJECT_DIRECTORY,
  );
  const program = ts.createProgram(fileNames, options);
  const sourceStrings = [];

  function visitNode(node) {
    if (ts.isStringLiteralLike(node)) sourceStrings.push(node.text);
    if (ts.isTemplateExpression(node)) sourceStrings.push(...expandTemplate(node, program.getTypeChecker()));
    ts.forEachChild(node, visitNode);
  }

  for (const fileName of fileNames) visitNode(program.getSourceFile(fileName));
  return sourceStrings;
}

function expandTemplate({ head, templateSpans }, typeChecker) {
  let texts = [head.text];
  for (const { expression, literal } of templateSpans) {
    const type = typeChecker.getTypeAtLocation(expression);
    const literalTypes = (type.isUnion() ? type.types : [type]).filter((member) => member.isLiteral());
    texts = texts.flatMap((text) => literalTypes.map(({ value }) => text + value + literal.text));
  }
  return texts;
}

test('the app uses each translation key', () => {
  const sourceStrings = new Set(listSourceStrings());

  const keys = stringPairs.map(({ key }) => key.replace(/_(one|other)$/, ''));

  expect(keys.filter((key) => !sourceStrings.has(key))).toEqual([]);
});
