interface Leaf {
  /** The name of the nearest enclosing field. */
  name: string;
  value: unknown;
  /** Returns a copy of the root with `replacement` in the leaf's position. */
  replace(replacement: unknown): unknown;
}

/** Lists the primitive values in a tree of objects and arrays. */
export function listLeaves(root: unknown, name = ''): Leaf[] {
  if (typeof root !== 'object' || root === null) {
    return [{ name, value: root, replace: replacement => replacement }];
  }
  const isArray = Array.isArray(root);
  return Object.entries(root).flatMap(([key, child]) =>
    listLeaves(child, isArray ? name : key).map(leaf => ({
      ...leaf,
      replace: replacement =>
        isArray
          ? root.with(Number(key), leaf.replace(replacement))
          : { ...root, [key]: leaf.replace(replacement) },
    })),
  );
}
