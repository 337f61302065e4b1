import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

const CLASS_CONTEXT_PATTERN = /^(\w*[cC]lassName|mergeClasses|clsx)$/;

function isClassContext(node) {
  const name = ts.isJsxAttribute(node)
    ? node.name
    : ts.isCallExpression(node) && node.expression;
  return Boolean(name) && CLASS_CONTEXT_PATTERN.test(name.getText());
}

/** The operands of a condition or an index select classes but are not classes. */
function isSelector(node) {
  const {parent} = node;
  return (
    parent.condition === node ||
    parent.argumentExpression === node ||
    (ts.isBinaryExpression(parent) && parent.left === node)
  );
}

function collectLiterals(node, isInClassContext) {
  if (ts.isImportDeclaration(node) || (node.parent && isSelector(node))) {
    return [];
  }
  if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
    return [{words: node.text.split(/\s+/).filter(Boolean), isInClassContext}];
  }
  return node
    .getChildren()
    .flatMap(child =>
      collectLiterals(child, isInClassContext || isClassContext(node)),
    );
}

/** Returns `{filename, words, isInClassContext}` for each string in the source files. */
export function listStringLiterals(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(name => /\.tsx?$/.test(name) && !/\.test\.|generated/.test(name))
    .flatMap(name => {
      const filename = path.join(directory, name);
      const source = ts.createSourceFile(
        filename,
        readFileSync(filename, 'utf8'),
        ts.ScriptTarget.Latest,
        true,
      );
      return collectLiterals(source, false).map(literal => ({
        filename,
        ...literal,
      }));
    });
}
