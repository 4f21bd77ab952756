const PARTICLE_PATTERN = /^(de|del|la|las|los|y|da|dos|van|von)$/i;

/** Returns the first name and the other names' initials, for readers other than the holder. */
export function shortenName(fullName: string): string {
  const [firstName, ...otherNames] = fullName.trim().split(/\s+/);
  const initials = otherNames
    .filter(name => !PARTICLE_PATTERN.test(name))
    .map(([initial]) => `${initial}.`);
  return [firstName, ...initials].join(' ');
}
