/** The first letters of the first and the last word of `name`, leaving out anything in brackets. */
export function getInitials(name: string): string {
  const letters = name
    .replace(/\(.*\)/, "")
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [...letters.slice(0, 1), ...letters.slice(1).slice(-1)].join("").toUpperCase();
}
