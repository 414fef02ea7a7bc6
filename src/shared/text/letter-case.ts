export function uppercaseInitial(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function lowercaseInitial(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
