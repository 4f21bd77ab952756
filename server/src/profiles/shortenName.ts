/** Returns the first name and the other names' initials, for readers other than the holder. */
export function shortenName(fullName: string): string {
  const [firstName, ...otherNames] = fullName.trim().split(/\s+/);
  const initials = otherNames.map(([initial]) => `${initial}.`);
  return [firstName, ...initials].join(' ');
}
