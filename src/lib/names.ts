function splitName(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? name;
}

/** `Diya P.` */
export function abbreviateName(name: string): string {
  const [firstName = "", ...otherNames] = splitName(name);
  const [initial] = Array.from(otherNames.at(-1) ?? "");
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}

/** `DP` */
export function getInitials(name: string): string {
  const words = splitName(name);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word = "") => Array.from(word)[0]?.toUpperCase() ?? "").join("");
}
