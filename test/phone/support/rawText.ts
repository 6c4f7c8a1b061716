interface HostElement {
  type: string;
  children: RenderedTree;
}

type RenderedTree = HostElement | (HostElement | string)[] | null | undefined;

/** Logs an error for each string outside <Text>. React Native's renderer does so; the test renderer does not. */
export function reportRawText(tree: RenderedTree, parentType = "root") {
  for (const node of [tree ?? []].flat()) {
    if (typeof node !== "string") reportRawText(node.children, node.type);
    else if (parentType !== "Text") console.error(`The string "${node}" is a child of <${parentType}>, not of <Text>`);
  }
}
