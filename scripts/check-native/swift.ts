import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

function descendants(node: SgNode): SgNode[] {
  return node.children().flatMap((child) => [child, ...descendants(child)]);
}

const nodesOf = (source: string) => descendants(parse('swift', source).root());

/** The lines that don't parse. Type errors need a compiler, and pass. */
export function syntaxErrors(source: string): number[] {
  // The parser fills in a missing bracket as an empty leaf.
  const faults = nodesOf(source).filter(
    (node) => node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''),
  );
  return [...new Set(faults.map((node) => node.range().start.line + 1))];
}

export interface SwiftType {
  /** Each annotated property's type, as written. */
  fields: Record<string, string>;
  cases: string[];
}

/** Every class, struct and enum, by name. */
export function declaredTypes(source: string): Record<string, SwiftType> {
  const within = (node: SgNode | null, kind: string) =>
    node?.children().filter((child) => child.kind() === kind) ?? [];
  const nameOf = (node: SgNode) => node.field('name')?.text() ?? '';
  const types: Record<string, SwiftType> = {};

  for (const node of nodesOf(source).filter((node) => node.kind() === 'class_declaration')) {
    const body = node.field('body');
    const fields = within(body, 'property_declaration').flatMap((property) =>
      within(property, 'type_annotation').map(
        (type) => [nameOf(property), type.text().slice(1).trim()] as const,
      ),
    );
    const cases = within(body, 'enum_entry').flatMap((entry) => within(entry, 'simple_identifier'));
    types[nameOf(node)] = {
      fields: Object.fromEntries(fields),
      cases: cases.map((name) => name.text()),
    };
  }
  return types;
}
