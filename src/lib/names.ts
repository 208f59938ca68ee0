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
