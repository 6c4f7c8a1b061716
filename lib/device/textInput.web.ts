export const autoHeightStyle = { fieldSizing: "content" };

export function selectAllText(input: HTMLInputElement) {
  input.select();
}
