/** User IDs ignore case and outer spaces. */
export function normalizeUserId(userId: string): string {
  return userId.trim().toLowerCase().normalize('NFC');
}
