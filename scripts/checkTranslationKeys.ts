// Fails if the phone app has a translation key that no string in its source can produce.
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import ts from 'typescript';
import * as z from 'zod';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
const PLURAL_SUFFIX_PATTERN = /_(one|other)$/;

const stringTreeSchema = z.record(z.string(), z.unknown());
const sectionsSchema = z.record(z.string(), z.object({ en: stringTreeSchema }));

function listTranslationKeys(): string[] {
  // The phone app is a CommonJS package, whose re-exports an ES module cannot import by name.
  const sections = sectionsSchema.parse(createRequire(import.meta.url)('../apps/mobile/src/i18n/strings/index.ts'));
  return Object.entries(sections).flatMap(([name, { en }]) => listLeafKeys(name, en));
}

function listLeafKeys(key: string, value: unknown): string[] {
  if (typeof value === 'string') return [key.replace(PLURAL_SUFFIX_PATTERN, '')];
  const children = Object.entries(stringTreeSchema.parse(value));
  return children.flatMap(([name, child]) => listLeafKeys(`${key}.${name}`, child));
}

/** A template gives one string for each value that its types allow. */
function listSourceStrings(): string[] {
  const config = { extends: path.join(PROJECT_DIRECTORY, 'tsconfig.json'), include: ['src'] };
  const { fileNames, options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY);
  const program = ts.createProgram(fileNames, options);
  const sourceStrings: string[] = [];

  function visitNode(node: ts.Node): void {
    if (ts.isStringLiteralLike(node)) sourceStrings.push(node.text);
    if (ts.isTemplateExpression(node)) sourceStrings.push(...expandTemplate(node, program.getTypeChecker()));
    ts.forEachChild(node, visitNode);
  }

  for (const sourceFile of program.getSourceFiles()) if (fileNames.includes(sourceFile.fileName)) visitNode(sourceFile);
  return sourceStrings;
}

function expandTemplate({ head, templateSpans }: ts.TemplateExpression, typeChecker: ts.TypeChecker): string[] {
  let texts = [head.text];
  for (const { expression, literal } of templateSpans) {
    const type = typeChecker.getTypeAtLocation(expression);
    const memberTypes = type.isUnion() ? type.types : [type];
    const values = memberTypes.flatMap((member) =>
      member.isStringLiteral() || member.isNumberLiteral() ? [member.value] : [],
    );
    texts = texts.flatMap((text) => values.map((value) => `${text}${value}${literal.text}`));
  }
  return texts;
}

const sourceStrings = new Set(listSourceStrings());
const unusedKeys = listTranslationKeys().filter((key) => !sourceStrings.has(key));
if (unusedKeys.length > 0) throw new Error(`Unused translation keys:\n${unusedKeys.join('\n')}`);
