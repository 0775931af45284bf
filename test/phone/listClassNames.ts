import {readFileSync} from 'node:fs';
import ts from 'typescript';

/** The attributes, properties, constants and functions that hold class names. */
const CLASS_HOLDER_NAME = /classNames?$|_CLASSES$/i;

function isClassHolder(node: ts.Node): boolean {
  if (ts.isCallExpression(node)) {
    return CLASS_HOLDER_NAME.test(node.expression.getText());
  }
  return (
    (ts.isJsxAttribute(node) ||
      ts.isPropertyAssignment(node) ||
      ts.isVariableDeclaration(node)) &&
    CLASS_HOLDER_NAME.test(node.name.getText())
  );
}

function isComparison(node: ts.Node): boolean {
  return (
    ts.isBinaryExpression(node) &&
    ['===', '!=='].includes(node.operatorToken.getText())
  );
}

function findClassNames(node: ts.Node): string[] {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) {
    return node.getChildren().flatMap(findClassNames);
  }
  return ts.findAncestor(node, isClassHolder) && !isComparison(node.parent)
    ? (node.text.match(/\S+/g) ?? [])
    : [];
}

/** Every class name in the components under `directory`. */
export function listClassNames(directory: string): string[] {
  const classNames = ts.sys
    .readDirectory(directory, ['.tsx'], ['**/*.test.tsx'])
    .flatMap(path => {
      const text = readFileSync(path, 'utf8');
      return findClassNames(
        ts.createSourceFile(path, text, ts.ScriptTarget.Latest, true),
      );
    });
  return [...new Set(classNames)];
}
