/** Returns the name that leads every message to a contact. */
export function getDisplayName(user: { name: string | null; email: string }): string {
  return user.name ?? user.email;
}
